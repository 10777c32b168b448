import {
  lastNotes,
  LIMITS,
  noteOf,
  type Page,
  type RecentNotes,
  type VisitNote,
} from '@crm/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/tables';
import { listPage } from '../http/paging';
import { idIn, type Condition } from '../records/queries';

const WHITE_SPACE = ' \t\r\n\u00a0\u3000';

// Both are spelled as in the index `visits_with_notes`, which is used only if they match.
const writtenAt = sql`coalesce("checkInAt", "scheduledAt")`;
const hasNotes = sql`notes <> '' and deleted = 0 and trim(notes, ${WHITE_SPACE}) <> ''`;

/** Whoever sees a customer may read these parts of anyone's visit there, and no others. */
async function selectNotes(
  db: Db,
  dealershipId: string,
  condition: Condition,
  tail: RawBuilder<unknown> = sql``,
): Promise<VisitNote[]> {
  const { rows } = await sql<Parameters<typeof noteOf>[0]>`
    select id, "customerId", "repId", notes, "checkInAt", "scheduledAt", outcome from visits
    where "dealershipId" = ${dealershipId} and ${condition} ${tail}`.execute(db);
  return rows.map(noteOf);
}

export function notesPage(
  db: Db,
  customer: { id: string; dealershipId: string },
  paging: { limit: number; cursor?: string },
): Promise<Page<VisitNote>> {
  const atCustomer = sql`"customerId" = ${customer.id} and ${hasNotes}`;
  return listPage(paging, {
    order: [writtenAt, sql`id`],
    descending: true,
    fetch: (onPage, tail) =>
      selectNotes(db, customer.dealershipId, sql`${atCustomer} and ${onPage}`, tail),
    placeOf: (note) => [note.at, note.id],
  });
}

export async function recentNotesOf(
  db: Db,
  dealershipId: string,
  customerIds: string[],
): Promise<RecentNotes[]> {
  if (customerIds.length === 0) return [];
  // One index probe for each note: ranking with a window function would read every customer's history.
  const nthNewest = Array.from(
    { length: LIMITS.recentNotes },
    (_, skipped) => sql`
      select (
        select id from visits
        where "dealershipId" = ${dealershipId} and "customerId" = c.id and ${hasNotes}
        order by ${writtenAt} desc, id desc limit 1 offset ${sql.lit(skipped)}
      ) from customers c where "dealershipId" = ${dealershipId} and ${idIn(customerIds)}`,
  );
  const found = await selectNotes(
    db,
    dealershipId,
    sql`id in (${sql.join(nthNewest, sql` union all `)})`,
  );

  const byCustomer = new Map(customerIds.map((id) => [id, [] as VisitNote[]]));
  for (const note of found) byCustomer.get(note.customerId)?.push(note);
  return [...byCustomer].map(([id, notes]) => ({ id, notes: lastNotes(notes) }));
}
