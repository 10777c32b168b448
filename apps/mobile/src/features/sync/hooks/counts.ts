import { isWaiting, type AccountState } from '@/store';

export function waitingCount({ records }: AccountState): number {
  return records.queue.filter(isWaiting).length;
}

export function notSentCount({ records }: AccountState): number {
  return records.queue.filter((write) => write.refused).length;
}
