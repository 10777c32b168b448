import { isUpload, isWaiting, useAccountState, type QueuedWrite } from '@/store';

const FAILURES_BEFORE_STUCK = 2;

export interface QueueView {
  waiting: QueuedWrite[];
  /** The first write of each lane that the server keeps failing on. */
  stuck: QueuedWrite[];
  notSent: [group: string, writes: QueuedWrite[]][];
}

export function useQueueView(): QueueView {
  const queue = useAccountState(({ records }) => records.queue);
  const { text, photos } = useAccountState(({ sync }) => sync);
  const waiting = queue.filter(isWaiting);
  const stuck = [text, photos].flatMap((lane) =>
    lane.trouble?.kind === 'server' && lane.failures >= FAILURES_BEFORE_STUCK
      ? (waiting.find((write) => isUpload(write) === (lane === photos)) ?? [])
      : [],
  );
  const groups = new Map<string, QueuedWrite[]>();
  for (const write of queue) {
    const group = write.refused?.group;
    if (group) groups.set(group, [...(groups.get(group) ?? []), write]);
  }
  return { waiting, stuck, notSent: [...groups] };
}
