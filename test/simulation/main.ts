import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { printTable } from '../../bench/support/report';
import { runSeeds, seedsFrom, totalsOf, violationsIn } from './run';
import type { Outcome } from './schedule';

const SEEDS_PER_DATABASE = 250;

const { values } = parseArgs({
  options: {
    schedules: { type: 'string', default: '10000' },
    from: { type: 'string', default: '1' },
    processes: { type: 'string', default: String(availableParallelism()) },
    seed: { type: 'string' },
  },
});

function wholeNumber(name: keyof typeof values) {
  const number = Number(values[name]);
  if (Number.isSafeInteger(number) && number > 0) return number;
  console.error(`--${name} takes a whole number above 0.`);
  process.exit(2);
}

async function inProcesses(seeds: number[], processes: number) {
  const share = Math.min(SEEDS_PER_DATABASE, Math.ceil(seeds.length / processes));
  const total = seeds.length;
  const outcomes: Outcome[] = [];
  async function feed() {
    const worker = fork(process.argv[1]!);
    worker.on('exit', (code) => code !== 0 && process.exit(1));
    while (seeds.length > 0) {
      worker.send(seeds.splice(0, share));
      const [done] = (await once(worker, 'message')) as [Outcome[]];
      outcomes.push(...done);
      console.log([...violationsIn(done), `${outcomes.length} of ${total}`].join('\n'));
    }
    worker.disconnect();
  }
  await Promise.all(Array.from({ length: Math.min(processes, total) }, feed));
  return outcomes;
}

if (process.send) {
  process.on('message', async (seeds: number[]) => process.send!(await runSeeds(seeds)));
} else if (values.seed) {
  const violations = violationsIn(await runSeeds([wholeNumber('seed')], { trace: console.log }));
  console.log(violations.join('\n') || 'The schedule passed.');
  if (violations.length > 0) process.exitCode = 1;
} else {
  const seeds = seedsFrom(wholeNumber('from'), wholeNumber('schedules'));
  const outcomes = await inProcesses(seeds, wholeNumber('processes'));
  const totals = Object.entries(totalsOf(outcomes)).sort(([a], [b]) => a.localeCompare(b));
  printTable(
    'What the schedules reached',
    totals.map(([Event, Times]) => ({ Event, Times })),
  );
  const failed = outcomes.filter(({ violations }) => violations.length > 0);
  const seconds = Math.round(process.uptime());
  console.log(`\n${failed.length} of ${outcomes.length} schedules failed, in ${seconds} s.`);
  if (failed[0]) {
    console.log(`Replay one, step by step: npm run simulate -- --seed ${failed[0].seed}`);
    process.exitCode = 1;
  }
}
