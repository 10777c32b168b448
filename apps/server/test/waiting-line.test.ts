import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { waitingLine } from '../src/waiting-line';

test('work runs so many at once, in order, and a failure gives up its place', async () => {
  const inTurn = waitingLine(2);
  const started: number[] = [];
  let [running, most] = [0, 0];
  const work = (no: number) =>
    inTurn(async () => {
      started.push(no);
      most = Math.max(most, ++running);
      await setImmediate();
      running--;
      if (no % 3 < 2) throw new Error('failed');
      return no;
    }).catch((error: Error) => error.message);

  const results = await Promise.all([0, 1, 2, 3, 4, 5].map(work));
  expect(results).toEqual(['failed', 'failed', 2, 'failed', 'failed', 5]);
  expect(await Promise.all([8, 11].map(work))).toEqual([8, 11]);
  expect(started).toEqual([0, 1, 2, 3, 4, 5, 8, 11]);
  expect(most).toBe(2);
});
