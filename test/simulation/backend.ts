import crypto from 'node:crypto';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { payloadOf, type Transport } from '../../apps/mobile/test/node/support';
import { startServer } from '../../apps/server/src/app';
import type { Db } from '../../apps/server/src/db/tables';
import { logEffects } from './effects';
import { randomFrom } from './random';

export interface Clock {
  now: number;
}

/** The server side of a simulation. */
export interface Backend {
  readonly db: Db;
  send: Transport;
  /** The server's time. */
  now(): number;
  /** Starts a schedule, and gives the clock that the schedule moves. */
  begin(seed: number): Clock;
  restart(): Promise<void>;
  close(): Promise<void>;
}

const RAM_FOLDER = '/dev/shm';
const FIRST_MORNING = Date.parse('2027-03-01T14:00:00Z');

/**
 * The real server on SQLite, called without sockets. Its clock and its ids follow the schedule, so
 * a seed always plays out the same way. It takes one schedule at a time.
 */
export async function inProcessBackend(): Promise<Backend> {
  const dataDir = mkdtempSync(join(existsSync(RAM_FOLDER) ? RAM_FOLDER : tmpdir(), 'crm-sim-'));
  const clock = { now: FIRST_MORNING };
  const start = () =>
    startServer({ dataDir, clock: () => new Date(clock.now), log: { level: 'error' } });
  let server = await start();
  await logEffects(server.db, false);

  const { randomUUID } = crypto;
  function makeIdsWith(maker: () => string) {
    Object.assign(crypto, { randomUUID: maker });
    syncBuiltinESMExports();
  }
  let remoteAddress = '';

  return {
    get db() {
      return server.db;
    },
    now: () => clock.now,
    begin(seed) {
      makeIdsWith(randomFrom(`server ${seed}`).uuid);
      // Never connected to. Each dealership has its own address, so limits by address stay apart.
      remoteAddress = `127.${(seed >> 16) & 255}.${(seed >> 8) & 255}.${seed & 255}`;
      clock.now = FIRST_MORNING;
      return clock;
    },
    async send(request) {
      const { method, path, query, headers } = request;
      const reply = await server.app.inject({
        method: method as 'GET',
        url: `/api${path}${query}`,
        headers,
        payload: payloadOf(request),
        remoteAddress,
      });
      return { status: reply.statusCode, text: reply.body, headers: reply.headers };
    },
    async restart() {
      await server.close();
      server = await start();
    },
    async close() {
      makeIdsWith(randomUUID);
      await server.close();
      rmSync(dataDir, { recursive: true });
    },
  };
}
