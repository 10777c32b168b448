import { commands, LIMITS, type BatchReply, type ErrorBody } from '@crm/domain';
import { isPassing, Trouble } from '@/services/api';
import { isUpload, isWaiting, runs, targetOf, type QueuedWrite } from '../queue/write';
import { recordsRevised } from '../records/state';
import { sizeOf } from '../stored';
import { refuse, type SyncParts } from './parts';
import type { Puller } from './puller';
import { syncNoted } from './state';

type Sending = SyncParts & { puller: Puller };

const BATCH_BYTES = LIMITS.bodyBytes / 2;
const PROBE_CALLS = 10;

/**
 * While the link is in doubt, only a few writes that were attempted already go out. A weak signal
 * can carry that much, and the note edits behind them stay free to collapse.
 */
function nextBatch(waiting: QueuedWrite[], inDoubt: boolean): QueuedWrite[] {
  const batch: QueuedWrite[] = [];
  let bytes = 0;
  for (const write of waiting.filter((each) => !isUpload(each))) {
    bytes += sizeOf(JSON.stringify(write.call));
    const full = inDoubt
      ? !write.attempted || batch.length === PROBE_CALLS
      : batch.length === LIMITS.batchCalls;
    if (batch.length > 0 && (full || bytes > BATCH_BYTES)) break;
    batch.push(write);
  }
  return batch;
}

/** The server's records and the end of the writes reach the screen in one step. */
async function confirm(
  { store, cache, queue, puller }: Sending,
  batch: QueuedWrite[],
  { results }: BatchReply,
): Promise<number> {
  const deltas = results.flatMap((result) => result.changes ?? []);
  if (deltas.length === 0) return 0;
  const done = batch.slice(0, deltas.length);
  const confirmed = puller.withReplies(deltas);
  store.dispatch(recordsRevised({ confirmed, removed: queue.idsUnchanged(done) }));
  // Cache first: a restart without signal must find either the write or its result.
  await cache.save();
  await queue.remove(done);
  return deltas.length;
}

/** Lets a queued check-out of the open visit go ahead of the check-in that waits for it. */
async function checkOutFirst(
  { queue }: SyncParts,
  held: QueuedWrite,
  openVisitId: string,
): Promise<boolean> {
  const closes = (write: QueuedWrite): boolean =>
    isWaiting(write) && targetOf(write) === openVisitId && runs(write, commands.checkOut);
  if (!queue.writes.some((write) => closes(write) && write.order >= held.order)) return false;
  await queue.revise((writes) =>
    writes.filter(closes).map((write) => ({ ...write, order: held.order - 1 })),
  );
  return true;
}

/** Sends the waiting writes in order. Resolves to the open visit that holds them up, if any. */
async function sendUntilHeld(parts: Sending): Promise<string | null> {
  const { store, api, queue } = parts;
  const { text, heldByVisitId } = store.getState().sync;
  let inDoubt = text.failures > 0 || heldByVisitId !== null;
  // First, because without signal the refresh ends this try.
  await queue.flush();
  if (await api.renewIfStale()) inDoubt = false;
  for (;;) {
    const batch = await queue.take((waiting) => nextBatch(waiting, inDoubt));
    if (batch.length === 0) return null;
    const calls = batch.map(({ key, call }) => ({ key, ...call }));
    const reply = await api.post<BatchReply>('/batch', { calls }, 'results');
    inDoubt = false;
    const done = await confirm(parts, batch, reply);
    const [write, result] = [batch[done], reply.results[done]];
    if (!write) continue;
    if (!result) throw new Trouble('server', 'The server did not answer every write');

    const { code, message, visitId } = result.body as ErrorBody;
    if (isPassing(result.status) || result.status === 401 || code === 'member_deactivated') {
      throw new Trouble('server', message);
    }
    if (code !== 'visit_in_progress' || !visitId) await refuse(parts, write.id, message);
    else if (!(await checkOutFirst(parts, write, visitId))) return visitId;
  }
}

export async function sendWrites(parts: Sending): Promise<void> {
  parts.store.dispatch(syncNoted({ heldByVisitId: await sendUntilHeld(parts) }));
}
