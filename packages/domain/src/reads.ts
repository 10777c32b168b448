import type { Collection, Records, StoredRecord } from './records';

/**
 * A question that a rule asks of whoever holds the records: those of one collection whose fields
 * equal `where`. It is answered from the caller's whole dealership, deleted visits included.
 */
export interface Read {
  collection: Collection;
  where: Record<string, string | boolean>;
  limit?: number;
}

/**
 * A pure computation that pauses for the records it needs. The phone answers from memory at once
 * and the server from SQL, so each rule is written once for both.
 */
export type Reading<Result> = Generator<Read, Result, StoredRecord[]>;

export type Where<C extends Collection> = Partial<Record<keyof Records[C], string | boolean>>;

export function* readWhere<C extends Collection>(
  collection: C,
  where: Where<C>,
  limit?: number,
): Reading<Records[C][]> {
  return (yield { collection, where: where as Read['where'], limit }) as Records[C][];
}

export function* readById<C extends Collection>(
  collection: C,
  id: string,
): Reading<Records[C] | undefined> {
  return (yield* readWhere(collection, { id } as Where<C>))[0];
}

export function answerNow<Result>(
  reading: Reading<Result>,
  answer: (read: Read) => StoredRecord[],
): Result {
  let step = reading.next();
  while (!step.done) step = reading.next(answer(step.value));
  return step.value;
}

export async function answerLater<Result>(
  reading: Reading<Result>,
  answer: (read: Read) => Promise<StoredRecord[]>,
): Promise<Result> {
  let step = reading.next();
  while (!step.done) step = reading.next(await answer(step.value));
  return step.value;
}

/** Answers a read from records in memory. */
export function matching<T extends object>(records: readonly T[], { where }: Read): T[] {
  return Object.entries(where).reduce(
    (left, [field, value]) => left.filter((record) => record[field as keyof T] === value),
    [...records],
  );
}
