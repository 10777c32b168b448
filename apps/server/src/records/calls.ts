import { randomUUID } from 'node:crypto';
import {
  answerLater,
  asSeenBy,
  dayInZone,
  runCall,
  type Call,
  type CallEffect,
  type Collection,
  type Context,
  type Delta,
  type Member,
} from '@crm/domain';
import type { MemberCaller } from '../auth/caller';
import type { Db } from '../db/tables';
import { writeOnce } from '../http/idempotency';
import type { Services } from '../services';
import { addRecord, addRemoval, emptyDelta } from '../sync/delta';
import { audiencesOf } from '../sync/handover';
import { openLedger, saveChanges } from './ledger';
import { answerOnce, idIn, visibleRecords } from './queries';

/** What is stored with a call's key. It holds no fields, so a repeat can only show what is visible then. */
interface Memo extends Pick<CallEffect, 'collection' | 'id' | 'status'> {
  touched: Partial<Record<Collection, string[]>>;
}

export interface DoneCall extends Memo {
  viewer: Member;
  /** Absent where the call was a repeat. */
  record?: CallEffect['record'];
}

function memoOf({ collection, id, status, changes }: CallEffect): Memo {
  const touched: Memo['touched'] = { [collection]: [id] };
  for (const change of changes) {
    const ids = (touched[change.collection] ??= []);
    if (!ids.includes(change.id)) ids.push(change.id);
  }
  return { collection, id, status, touched };
}

export function commandContext(services: Services, caller: MemberCaller, actor: Member): Context {
  const now = services.now();
  return { actor, now, today: () => dayInZone(now, caller.dealership.timeZone), newId: randomUUID };
}

/** The one way in for writes to records: the domain judges, and this stores what it decides. */
export async function performCall(
  services: Services,
  caller: MemberCaller,
  call: Call & { key?: string },
): Promise<DoneCall> {
  const dealershipId = caller.dealership.id;
  let ran: { memo: Memo; viewer: Member; record: CallEffect['record'] } | undefined;

  const memo = await writeOnce(services, caller.userId, call, async (trx) => {
    const ledger = await openLedger(trx, caller);
    const { actor } = ledger;
    const context = commandContext(services, caller, actor);
    const effect = await answerLater(runCall(call, context), answerOnce(trx, dealershipId));
    await saveChanges(ledger, effect.changes);
    ran = { memo: memoOf(effect), viewer: actor, record: effect.record };
    return ran.memo;
  });

  // A run that lost a race to its own duplicate was rolled back, and is a repeat like any other.
  if (ran?.memo !== memo) return { ...memo, viewer: caller.member };
  return { ...memo, viewer: ran.viewer, record: ran.record };
}

/** The record that the call was about. A repeat shows it as it is now, or its id if out of sight. */
export async function bodyOf(db: Db, done: DoneCall): Promise<object | undefined> {
  const { collection, id, status, viewer, record } = done;
  if (status === 204) return undefined;
  if (record) return asSeenBy(viewer, collection, record);
  const [present] = await visibleRecords(db, viewer, collection, idIn([id]));
  return present ?? { id };
}

/** Of these ids, those that the viewer once saw. The others, such as a colleague's alert, stay unnamed. */
async function onceSeen(
  db: Db,
  done: DoneCall,
  collection: Collection,
  ids: string[],
): Promise<string[]> {
  const rows = await db
    .selectFrom('removals')
    .select('recordId')
    .where((is) => is.and({ dealershipId: done.viewer.dealershipId, collection }))
    .where('recordId', 'in', ids)
    .where('audience', 'in', audiencesOf(done.viewer))
    .execute();
  return ids.filter((id) => id === done.id || rows.some(({ recordId }) => recordId === id));
}

/** The present state of each record that the call touched. */
export async function changesOf(db: Db, done: DoneCall): Promise<Delta> {
  const delta = emptyDelta();
  for (const [collection, ids] of Object.entries(done.touched) as [Collection, string[]][]) {
    if (collection === 'sales') continue;
    const visible = await visibleRecords(db, done.viewer, collection, idIn(ids));
    for (const record of visible) addRecord(delta, collection, record);
    const unseen = ids.filter((id) => !visible.some((record) => record.id === id));
    if (unseen.length === 0) continue;
    for (const id of await onceSeen(db, done, collection, unseen))
      addRemoval(delta, collection, id);
  }
  return delta;
}
