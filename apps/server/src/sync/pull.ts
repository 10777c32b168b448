import type { Instant, Member, SyncPage } from '@crm/domain';
import type { MemberCaller } from '../auth/caller';
import type { Db } from '../db/tables';
import type { Services } from '../services';
import { BEGINNING, cursorAfter, cursorWithin, pullFrom } from './cursor';
import { emptyDelta } from './delta';
import { SOURCES } from './sources';

const LAST_SYNC_PRECISION_MS = 5 * 60_000;

/** Leaves the counter alone: otherwise each phone's pull would give every other one something to pull. */
async function noteLastSync(db: Db, member: Member, now: Instant): Promise<void> {
  const { id, dealershipId, lastSyncAt } = member;
  const age = lastSyncAt ? Math.abs(Date.parse(now) - Date.parse(lastSyncAt)) : Infinity;
  if (age < LAST_SYNC_PRECISION_MS) return;
  await db
    .updateTable('members')
    .set({ lastSyncAt: now })
    .where((is) => is.and({ dealershipId, id }))
    .execute();
}

export async function pullPage(
  services: Services,
  caller: MemberCaller,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<SyncPage> {
  const { db } = services;
  const { member: viewer, dealership, feed } = caller;
  const now = services.now();
  await noteLastSync(db, viewer, now);

  const resumed = pullFrom(caller, cursor);
  const pull = resumed ?? { since: BEGINNING, upTo: feed.seq, source: 0 };
  const { since, upTo } = pull;
  const delta = emptyDelta();
  const page = { ...delta, cursor: cursorAfter(caller, upTo), more: false, reset: !resumed };
  if (since === feed.seq) return page;

  let room = limit;
  for (const [source, read] of SOURCES.entries()) {
    if (source < pull.source) continue;
    const after = source === pull.source ? pull.after : undefined;
    const sent = await read({ db, viewer, now, since, after, limit: room }, delta);
    room -= sent.length;
    if (room === 0) {
      const next = cursorWithin(caller, { since, upTo, source, after: sent.at(-1) });
      return { ...page, dealership, cursor: next, more: true };
    }
  }
  return { ...page, dealership };
}
