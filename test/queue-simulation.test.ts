import { describe, expect, test } from 'vitest';
import { freshDatabase, ON_POSTGRES } from '../apps/server/test/harness';
import { clusterBackend } from './simulation/cluster';
import { MISHAPS } from './simulation/mishaps';
import { NETWORK_FAULTS } from './simulation/network';
import { runSeeds, seedsFrom, totalsOf, violationsIn } from './simulation/run';
import { runSchedule, type Outcome } from './simulation/schedule';
import { WORK } from './simulation/work';

const PATIENCE_MS = 900_000;

describe.skipIf(ON_POSTGRES)('the queue simulation', { timeout: PATIENCE_MS }, () => {
  test('200 schedules reach every fault and kind of write, and keep the promise', async () => {
    const outcomes = await runSeeds(seedsFrom(1, 200));
    expect(violationsIn(outcomes)).toEqual([]);

    const totals = totalsOf(outcomes);
    const events = [
      ...Object.keys({ ...NETWORK_FAULTS, ...MISHAPS }),
      ...[...Object.keys(WORK), 'photo'].map((kind) => `took effect: ${kind}`),
      'killed between two storage writes',
      'check-in held',
      'kept in Not sent',
      'phone borrowed',
      'token refused',
    ];
    expect(events.filter((event) => !totals[event])).toEqual([]);
  });

  test('fails with idempotency off', async () => {
    let violations: string[] = [];
    for (let first = 1; first < 200 && !/: duplicate: /.test(violations.join()); first += 20) {
      violations = violationsIn(await runSeeds(seedsFrom(first, 20), { withoutIdempotency: true }));
    }
    expect(violations).toContainEqual(expect.stringContaining(': duplicate: '));
    expect(violations).toContainEqual(expect.stringContaining(': arrived, yet in Not sent: '));
  });

  test('plays a seed the same way alone as after others', async () => {
    async function traceOf(seeds: number[]) {
      const lines: string[] = [];
      await runSeeds(seeds, { trace: (line) => lines.push(line) });
      return lines;
    }
    const alone = await traceOf([7]);
    expect(alone.length).toBeGreaterThan(100);
    expect((await traceOf([5, 6, 7])).slice(-alone.length)).toEqual(alone);
  });
});

test.runIf(ON_POSTGRES)(
  'two server processes on one PostgreSQL pass the simulation, with one killed midway',
  { timeout: PATIENCE_MS },
  async ({ onTestFinished }) => {
    const { remove, ...place } = await freshDatabase();
    const { backend, counts } = await clusterBackend(place);
    onTestFinished(() => backend.close().finally(remove));

    const seeds = seedsFrom(1, 60);
    const outcomes: Outcome[] = [];
    async function playOn() {
      for (let seed = seeds.shift(); seed; seed = seeds.shift()) {
        if (seed % 15 === 0) await backend.restart();
        outcomes.push(await runSchedule(backend, seed));
      }
    }
    await Promise.all(Array.from({ length: 6 }, playOn));

    expect(violationsIn(outcomes)).toEqual([]);
    expect(counts.requestsCutOff).toBeGreaterThan(0);
    expect(counts.answeredBy.size).toBeGreaterThan(2);
  },
);
