import { dependsOn, isWaiting, targetOf, type QueuedWrite } from './write';

/** A write and those that need the records it would have created, marked as not sent. */
export function refusedWithDependants(
  writes: readonly QueuedWrite[],
  id: string,
  message: string,
): QueuedWrite[] {
  const index = writes.findIndex((write) => write.id === id && isWaiting(write));
  const first = writes[index];
  if (!first) return [];
  const kin = writes.find(
    (write) => write.refused && (targetOf(write) === targetOf(first) || dependsOn(first, write)),
  );
  const refused = { message, group: kin?.refused?.group ?? first.id };
  const fallen = [first];
  for (const write of writes.slice(index + 1).filter(isWaiting)) {
    if (fallen.some((earlier) => dependsOn(write, earlier))) fallen.push(write);
  }
  return fallen.map((write) => ({ ...write, refused }));
}

export function inGroup(writes: readonly QueuedWrite[], group: string): QueuedWrite[] {
  return writes.filter((write) => write.refused?.group === group);
}

/** Back to the end of the queue, with the same keys: a write set aside may have arrived after all. */
export function retried(writes: QueuedWrite[], firstOrder: number): QueuedWrite[] {
  return writes.map(({ refused, ...write }, index) => ({ ...write, order: firstOrder + index }));
}
