import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { AnyObjectSchema } from 'yup';
import { ROUTES } from '../src/routes';
import { serverForFile } from './harness';
import { createWorld, formWith, nameOf, type World } from './world';

const server = serverForFile({ trustProxy: ['loopback'] });
const RUNS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 40),
};

const AWKWARD = [
  ...[null, true, 0, -1, 0.5, 2 ** 31, 2 ** 63, 1e308, 5e-324, [], {}, [null], [[]], [{}]],
  ...['', ' ', '\0', 'a\0b', '\ud800', '%', "'; --", 'constructor', '1e999', 'x'.repeat(5001)],
  ...['0000-01-01', '9999-12-31', '2027-02-30', '0000-00', '9999-12', '0001-01', '2027-13'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-01-01T24:00:00Z'],
  ...[{ toString: 1, valueOf: 1 }, { length: 1e9 }, { scheduledAt: 1, constructor: 1 }],
];

/** Fields that hold junk, or a value that is fine by itself and wrong in this place. */
function oddFields(schema: AnyObjectSchema | undefined, world: World) {
  const ids = Object.values(world.records).map(({ id }) => id);
  const fields = Object.entries(schema?.describe().fields ?? {}) as [string, any][];
  const entries = [...fields, ['constructor', {}] as const].map(([name, { oneOf = [] }]) =>
    fc.tuple(
      fc.constant(name),
      fc.oneof(
        { weight: 4, arbitrary: fc.constantFrom<unknown>(...AWKWARD) },
        { weight: 2, arbitrary: fc.constantFrom(...(oneOf.length ? oneOf : ids)) },
        fc.jsonValue({ maxDepth: 2 }),
        fc.string({ unit: 'binary' }),
      ),
    ),
  );
  return fc.array(fc.oneof(...entries), { maxLength: 3 }).map(Object.fromEntries);
}

const asText = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value));
const asTexts = (fields: object) =>
  Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, asText(value)]));

function oddFiles(world: World) {
  const cell = fc.constantFrom(...AWKWARD.map(asText), '"', '2027-01', '12.50', 'collision');
  const row = fc.array(cell, { maxLength: 4 });
  const headings = fc.constantFrom('account_no,month,amount', 'account_no,name,type,lat,lng');
  const { accountNo } = world.records.customers;
  return fc.oneof(
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    fc.nat(world.photo.length).map((length) => world.photo.subarray(0, length)),
    fc
      .tuple(headings, fc.array(row))
      .map(([first, rows]) => [first, ...rows.map((cells) => [accountNo, ...cells])].join('\n')),
  );
}

test.each(ROUTES.map((route) => [nameOf(route), route] as const))(
  '%s answers malformed input with a coded refusal, never a failure',
  async (_, route) => {
    const world = await createWorld(server);
    const caller = route.path.match(/^\/(visits|alerts)/) ? world.rep : world.manager;
    const input = fc.record({
      fields: oddFields(route.body, world),
      query: oddFields(route.query, world),
      id: fc.option(fc.string({ unit: 'grapheme' }), { freq: 2 }),
      wholeBody: fc.option(fc.oneof(fc.string(), fc.json()), { freq: 2 }),
      spoilsAll: fc.integer({ min: 0, max: 4 }).map((roll) => roll === 4),
      file: oddFiles(world),
      inBatch: fc.boolean(),
    });
    let run = 0;

    const property = fc.asyncProperty(input, async (odd) => {
      const call = world.callTo(route);
      let { method, path } = call;
      if (odd.spoilsAll && odd.id) path = route.path.replace(':id', encodeURIComponent(odd.id));
      let content = { ...call.body, ...odd.fields };
      if (odd.inBatch && route.checksOwnBody && !route.upload) {
        content = { calls: [{ key: randomUUID(), method, path, body: content }] };
        [method, path] = ['POST', '/batch'];
      }
      const wellTyped = route.upload
        ? formWith(odd.file, asTexts(odd.fields))
        : JSON.stringify(content);
      const body = method === 'GET' ? null : (odd.spoilsAll && odd.wholeBody) || wellTyped;

      const query = new URLSearchParams(asTexts(odd.query));
      const reply = await fetch(`${server.url}/api${path}?${query}`, {
        method,
        body,
        headers: {
          authorization: `Bearer ${caller.accessToken}`,
          'idempotency-key': randomUUID(),
          // As if through a proxy, so that the limit on wrong tries does not hide the route.
          'x-forwarded-for': `192.0.2.${run++ % 250}`,
          ...(typeof body === 'string' && { 'content-type': 'application/json' }),
        },
      });
      const text = await reply.text();
      expect(reply.status, text).toBeLessThan(500);
      expect(text).not.toContain('server_error');
      if (!reply.ok) expect(Object.keys(JSON.parse(text))).toContain('code');
    });
    await fc.assert(property, {
      ...RUNS,
      seed: RUNS.seed + ROUTES.indexOf(route),
      endOnFailure: true,
    });
  },
);
