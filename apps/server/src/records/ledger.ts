import type { Change, Collection, Member } from '@crm/domain';
import { sql } from 'kysely';
import { deactivated, type MemberCaller } from '../auth/caller';
import type { Db } from '../db/tables';
import { trackFileUses } from '../files/attachments';
import { stampDependents } from '../sync/dependents';
import { trackSight } from '../sync/handover';
import type { Stamp } from '../sync/stamp';
import { toColumns } from './columns';
import { answerRead, type Condition } from './queries';

/** A dealership open for writing, for the length of one transaction. */
export interface Ledger extends Stamp {
  actor: Member;
}

/**
 * Every write to a dealership starts here. The row stays locked until the commit, so writes take
 * turns and their numbers become visible in order: a pull can never pass a slow one.
 */
export async function raiseCounter(trx: Db, dealershipId: string): Promise<Stamp> {
  const { rows } = await sql<{ seq: number }>`
    update dealerships set seq = seq + 1 where id = ${dealershipId} returning seq`.execute(trx);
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

async function insertRow(
  { trx, seq }: Stamp,
  collection: Collection,
  record: object,
): Promise<void> {
  const columns = { ...toColumns(collection, record), seq };
  const names = sql.join(Object.keys(columns).map((name) => sql.id(name)));
  await sql`insert into ${sql.id(collection)} (${names}) values (${sql.join(Object.values(columns))})`.execute(
    trx,
  );
}

async function storeRow(stamp: Stamp, { collection, id, before, after }: Change): Promise<void> {
  if (after && !before) return insertRow(stamp, collection, after);
  const { trx, dealershipId, seq } = stamp;
  const row: Condition = sql`"dealershipId" = ${dealershipId} and id = ${id}`;
  if (!after) {
    await sql`delete from ${sql.id(collection)} where ${row}`.execute(trx);
    return;
  }
  const settings = Object.entries({ ...toColumns(collection, after, before), seq }).map(
    ([name, value]) => sql`${sql.id(name)} = ${value}`,
  );
  await sql`update ${sql.id(collection)} set ${sql.join(settings)} where ${row}`.execute(trx);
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
