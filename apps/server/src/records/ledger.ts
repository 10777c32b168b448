import type { Change, Collection, Member } from '@crm/domain';
import { sql } from 'kysely';
import { deactivated, type MemberCaller } from '../auth/caller';
import type { Db } from '../db/tables';
import { template, templatesByShape } from '../db/template';
import { trackFileUses } from '../files/attachments';
import { stampDependents } from '../sync/dependents';
import { trackSight } from '../sync/handover';
import type { Stamp } from '../sync/stamp';
import { toColumns } from './columns';
import { answerRead, columnsEqual } from './queries';

/** A dealership open for writing, for the length of one transaction. */
export interface Ledger extends Stamp {
  actor: Member;
}

const raise = template<{ seq: number }, { dealershipId: string }>(
  ({ dealershipId }) =>
    sql`update dealerships set seq = seq + 1 where id = ${dealershipId} returning seq`,
);

/**
 * Every write to a dealership starts here. The row stays locked until the commit, so writes take
 * turns and their numbers become visible in order: a pull can never pass a slow one.
 */
export async function raiseCounter(trx: Db, dealershipId: string): Promise<Stamp> {
  const rows = await raise(trx, { dealershipId });
  if (!rows[0]) throw new Error(`There is no dealership ${dealershipId}`);
  return { trx, dealershipId, seq: rows[0].seq };
}

export async function openLedger(trx: Db, { member, feed }: MemberCaller): Promise<Ledger> {
  const stamp = await raiseCounter(trx, member.dealershipId);
  if (stamp.seq === feed.seq + 1) return { ...stamp, actor: member };

  // Something was written since the caller was looked up, perhaps their own demotion.
  const read = { collection: 'members', where: { id: member.id } } as const;
  const [actor] = (await answerRead(trx, member.dealershipId, read)) as Member[];
  if (!actor?.active) throw deactivated();
  return { ...stamp, actor };
}

const insertRow = templatesByShape((collection: Collection, columns) => {
  const names = sql.join(Object.keys(columns).map((name) => sql.id(name)));
  return sql`insert into ${sql.id(collection)} (${names}) values (${sql.join(Object.values(columns))})`;
});

const updateRow = templatesByShape((collection: Collection, { dealershipId, id, ...columns }) => {
  const settings = Object.entries(columns).map(([name, value]) => sql`${sql.id(name)} = ${value}`);
  const row = columnsEqual({ dealershipId, id });
  return sql`update ${sql.id(collection)} set ${sql.join(settings)} where ${row}`;
});

const deleteRow = templatesByShape(
  (collection: Collection, key) =>
    sql`delete from ${sql.id(collection)} where ${columnsEqual(key)}`,
);

function storeRow(stamp: Stamp, { collection, id, before, after }: Change): Promise<unknown> {
  const { trx, dealershipId, seq } = stamp;
  if (!after) return deleteRow(trx, collection, { dealershipId, id });
  const columns = toColumns(collection, after, before);
  if (!before) return insertRow(trx, collection, { ...columns, seq });
  return updateRow(trx, collection, { ...columns, seq, dealershipId, id });
}

/** The widest table has 28 columns, and SQLite takes 32,766 values in a statement. */
const ROWS_PER_INSERT = 500;

/** Stores many new records at once. Files that they name are not attached. */
export async function insertAll(
  { trx, seq }: Stamp,
  collection: Collection,
  records: readonly object[],
): Promise<void> {
  for (let start = 0; start < records.length; start += ROWS_PER_INSERT) {
    const rows = records
      .slice(start, start + ROWS_PER_INSERT)
      .map((record) => ({ ...toColumns(collection, record), seq }));
    await trx
      .insertInto(collection)
      .values(rows as never)
      .execute();
  }
}

/** Stores changes, and everything that the change feed and the files need to know of them. */
export async function saveChanges(ledger: Ledger, changes: readonly Change[]): Promise<void> {
  for (const change of changes) {
    await storeRow(ledger, change);
    await trackSight(ledger, change);
    await stampDependents(ledger, change);
    await trackFileUses(ledger, ledger.actor.id, change);
  }
}
