import { SYNCED_COLLECTIONS, type Collection, type Viewer } from '@crm/domain';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { template } from '../db/template';

// Alerts have no dealership-wide index, and recent notes are not a table.
const WATCHED = SYNCED_COLLECTIONS.filter((name) => name !== 'alerts' && name !== 'recentNotes');

const selectLatest = template<Record<string, number | null>, { dealershipId: string }>(
  ({ dealershipId }) => {
    const latest = WATCHED.map(
      (name) => sql`(select seq from ${sql.id(name)} where "dealershipId" = ${dealershipId}
        order by seq desc limit 1) as ${sql.id(name)}`,
    );
    return sql`select ${sql.join(latest)}`;
  },
);

/** Collections with no change after `since` for anyone. Most pulls can pass over most of them. */
export async function unchangedSince(
  db: Db,
  { dealershipId }: Viewer,
  since: number,
): Promise<Collection[]> {
  const [latest] = await selectLatest(db, { dealershipId });
  return WATCHED.filter((name) => (latest?.[name] ?? since) <= since);
}
