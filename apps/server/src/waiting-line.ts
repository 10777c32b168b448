export type WaitingLine = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs so many pieces of work at once, and the others in the order in which they came. */
export function waitingLine(atOnce: number): WaitingLine {
  const waiting: (() => void)[] = [];
  let free = atOnce;
  return async (work) => {
    if (free > 0) free--;
    else await new Promise<void>((proceed) => waiting.push(proceed));
    try {
      return await work();
    } finally {
      const next = waiting.shift();
      if (next) next();
      else free++;
    }
  };
}
