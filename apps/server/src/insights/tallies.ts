import {
  EMPTY_TALLY,
  yearBefore,
  type Instant,
  type Month,
  type Tally,
  type Viewer,
} from '@crm/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/tables';
import { inSight } from '../records/queries';
import type { Period } from './periods';

const DAY_MS = 86_400_000;

export interface Question {
  viewer: Viewer;
  month: Month;
  monthDays: Period;
  weekDays: Period;
  now: Instant;
}

/** Some of a tally, and the member whom it counts for. */
export type Share = Partial<Tally> & { memberId: string | null };

function salesShares({ viewer, month }: Question): RawBuilder<Share> {
  const sumOf = (wanted: Month): RawBuilder<number> => sql`coalesce(sum((
    select "amountCents" from sales s
    where s."dealershipId" = c."dealershipId" and s."customerId" = c.id and s.month = ${wanted}
  )), 0)`;
  return sql`
    select "assignedRepId" as "memberId",
      ${sumOf(month)} as cents, ${sumOf(yearBefore(month))} as "centsLastYear"
    from customers c where ${inSight(viewer, 'customers')} group by "assignedRepId"`;
}

/** A visit counts for when it took place, which need not be when it was planned. */
function visitShares(viewer: Viewer, period: Period, sums: RawBuilder<unknown>): RawBuilder<Share> {
  return sql`
    select "repId" as "memberId", ${sums} from visits
    where ${inSight(viewer, 'visits')} and status = 'completed'
      and "checkInAt" >= ${period.from} and "checkInAt" < ${period.to}
    group by "repId"`;
}

async function issueShares(db: Db, { viewer, now }: Question): Promise<Share[]> {
  const issues = await db
    .selectFrom('issues')
    .select(['assigneeId', 'createdAt'])
    .where('dealershipId', '=', viewer.dealershipId)
    .where('status', 'in', ['open', 'in_progress'])
    .$if(viewer.role === 'rep', (query) => query.where('assigneeId', '=', viewer.id))
    .execute();
  return issues.map(({ assigneeId, createdAt }) => ({
    memberId: assigneeId,
    openIssues: 1,
    issueAgeDays: Math.max(0, Date.parse(now) - Date.parse(createdAt)) / DAY_MS,
  }));
}

/** All that counts for the viewer or, for a manager, for anyone. */
export async function sharesOf(db: Db, question: Question): Promise<Share[]> {
  const { viewer, monthDays, weekDays } = question;
  const outcomes = sql`count(*) as "completedVisits",
    count(*) filter (where outcome = 'productive') as "productiveVisits"`;
  const queries = [
    salesShares(question),
    visitShares(viewer, monthDays, outcomes),
    visitShares(viewer, weekDays, sql`count(*) as "visitsThisWeek"`),
  ];
  const shares = await Promise.all([
    ...queries.map(async (query) => (await query.execute(db)).rows),
    issueShares(db, question),
  ]);
  return shares.flat();
}

export function tallyOf(shares: readonly Share[]): Tally {
  const tally = { ...EMPTY_TALLY };
  for (const name of Object.keys(tally) as (keyof Tally)[]) {
    for (const share of shares) tally[name] += share[name] ?? 0;
  }
  return tally;
}
