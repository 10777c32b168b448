import type { Api } from '@/services/api';
import type { AccountScope } from '../accountStore';
import { refusedWithDependants } from '../queue/notSent';
import type { Queue } from '../queue/queue';
import type { Cache } from '../records/cache';
import { syncNoted } from './state';

export interface SyncParts extends AccountScope {
  api: Api;
  queue: Queue;
  cache: Cache;
}

/** Undoes a write that the server has refused, keeps it in "Not sent", and tells the user. */
export async function refuse(parts: SyncParts, writeId: string, message: string): Promise<void> {
  await parts.queue.revise((writes) => refusedWithDependants(writes, writeId, message));
  // Another tab may have seen it through meanwhile.
  if (!parts.queue.writes.some((write) => write.id === writeId && write.refused)) return;
  parts.store.dispatch(syncNoted({ refusal: { writeId, message } }));
}
