import type { Delta, Instant, Member, SyncPage } from '@crm/domain';
import type { MemberCaller } from '../auth/caller';
import type { Db } from '../db/tables';
import type { Services } from '../services';
import { waitingLine } from '../waiting-line';
import { unchangedSince } from './changed';
import { BEGINNING, cursorAfter, cursorWithin, pullFrom, type Pull } from './cursor';
import { emptyDelta } from './delta';
import { SOURCES } from './sources';

const LAST_SYNC_PRECISION_MS = 5 * 60_000;

// A page takes many queries. If a crowd's pulls took turns query by query, all their half-filled
// pages would be in memory at once. In two lines, so that an update never waits for downloads.
const downloads = waitingLine(3);
const updates = waitingLine(4);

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

/** Adds the pull's next rows to the delta, and gives the rest of the pull if the page is full. */
async function fillPage(
  { db, now }: Services,
  viewer: Member,
  pull: Pull,
  delta: Delta,
  limit: number,
): Promise<Pull | undefined> {
  const { since } = pull;
  const request = {
    db,
    viewer,
    now: now(),
    since,
    unchanged: await unchangedSince(db, viewer, since),
  };
  let room = limit;
  for (const [source, read] of SOURCES.entries()) {
    if (source < pull.source) continue;
    const after = source === pull.source ? pull.after : undefined;
    const sent = await read({ ...request, after, limit: room }, delta);
    room -= sent.length;
    if (room === 0) return { ...pull, source, after: sent.at(-1) };
  }
  return undefined;
}

export async function pullPage(
  services: Services,
  caller: MemberCaller,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<SyncPage> {
  const { member: viewer, dealership, feed } = caller;
  await noteLastSync(services.db, viewer, services.now());

  const resumed = pullFrom(caller, cursor);
  const pull = resumed ?? { since: BEGINNING, upTo: feed.seq, source: 0 };
  const delta = emptyDelta();
  const page = { ...delta, cursor: cursorAfter(caller, pull.upTo), more: false, reset: !resumed };
  if (pull.since === feed.seq) return page;

  const inTurn = pull.since === BEGINNING ? downloads : updates;
  const rest = await inTurn(() => fillPage(services, viewer, pull, delta, limit));
  return { ...page, dealership, ...(rest && { cursor: cursorWithin(caller, rest), more: true }) };
}
