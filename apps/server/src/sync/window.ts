import { daysBefore, LIMITS, type Collection, type Instant } from '@crm/domain';
import { sql } from 'kysely';
import type { Condition } from '../records/queries';

/** The rows of a collection that a fresh download holds. Older history is fetched when opened. */
export function inWindow(collection: Collection, dealershipId: string, now: Instant): Condition {
  const from = daysBefore(now, LIMITS.windowDays);
  const withParent = (field: string, parents: Collection): Condition =>
    sql`exists (select 1 from ${sql.id(parents)}
      where "dealershipId" = ${dealershipId} and id = ${sql.id(collection, field)}
        and ${inWindow(parents, dealershipId, now)})`;

  switch (collection) {
    case 'visits':
      return sql`(status = 'in_progress' or "scheduledAt" >= ${from} or "checkInAt" >= ${from})`;
    case 'issues':
      return sql`("resolvedAt" is null or "resolvedAt" >= ${from})`;
    case 'issueComments':
      return withParent('issueId', 'issues');
    case 'tasks':
      return sql`(status = 'open' or "doneAt" >= ${from})`;
    case 'campaigns':
      return sql`"endDate" >= ${from.slice(0, 10)}`;
    case 'campaignSends':
      return withParent('campaignId', 'campaigns');
    case 'alerts':
      return sql`(announced = 0 or "createdAt" >= ${from})`;
    default:
      return sql`true`;
  }
}
