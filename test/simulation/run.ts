import { inProcessBackend } from './backend';
import { runSchedule, type Outcome } from './schedule';
import type { Options } from './world';

export const seedsFrom = (first: number, count: number) =>
  Array.from({ length: count }, (_, index) => first + index);

/** Plays these seeds one after another, on one new database. */
export async function runSeeds(seeds: number[], options?: Options) {
  const backend = await inProcessBackend();
  const outcomes: Outcome[] = [];
  try {
    for (const seed of seeds) outcomes.push(await runSchedule(backend, seed, options));
  } finally {
    await backend.close();
  }
  return outcomes;
}

export function violationsIn(outcomes: Outcome[]) {
  return outcomes.flatMap(({ seed, violations }) =>
    violations.map((violation) => `seed ${seed}: ${violation}`),
  );
}

/** How often each event happened, over all the schedules. */
export function totalsOf(outcomes: Outcome[]) {
  const totals: Record<string, number> = {};
  for (const [event, count] of outcomes.flatMap(({ counts }) => Object.entries(counts))) {
    totals[event] = (totals[event] ?? 0) + count;
  }
  return totals;
}
