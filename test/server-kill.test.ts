import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { callFor, commands, type KeyedCall } from '@crm/domain';
import { expect, test } from 'vitest';
import { openDatabase } from '../apps/server/src/db/open';
import { createTeam, freshDatabase, type Client } from '../apps/server/test/harness';
import { bundle } from '../scripts/support/run-bundled';
import { isolatedSettings, spawnServer } from '../scripts/support/server-process';

const KILLS = 30;

/** Adds a task and then renames it, over and over, remembering what the server acknowledged. */
function writerFor(client: Client, callsAtOnce: number) {
  const waiting: KeyedCall[] = [];
  const acknowledged = new Map<string, number>();

  function addWork() {
    const id = randomUUID();
    const task = { title: 'Added', dueDate: '2099-01-01' };
    const calls = [
      callFor(commands.addTask, id, task),
      callFor(commands.editTask, id, { title: 'Renamed' }),
    ];
    waiting.push(...calls.map((call) => ({ ...call, key: randomUUID() })));
  }

  /** False if the connection broke. The calls then stay, to be sent again with the same keys. */
  async function sendNext() {
    const calls = waiting.slice(0, callsAtOnce);
    const { method, path, body, key } = calls[0]!;
    const sending =
      callsAtOnce > 1
        ? client.send('POST', '/batch', { calls })
        : client.send(method, path, body, key);
    const reply = await sending.catch(() => undefined);
    if (!reply) return false;
    for (const result of reply.body.results ?? [reply]) {
      expect(result.status, result.body.message).toBeLessThan(300);
      acknowledged.set(result.body.id, result.body.version);
      waiting.shift();
    }
    return true;
  }

  return {
    acknowledged,
    async writeUntilCutOff(onAcknowledged: () => void) {
      for (;;) {
        while (waiting.length < callsAtOnce) addWork();
        if (!(await sendNext())) return;
        onAcknowledged();
      }
    },
    async finish() {
      while (waiting.length > 0) expect(await sendNext()).toBe(true);
    },
  };
}

test(
  `killing the server under writes ${KILLS} times loses nothing acknowledged, and doubles nothing`,
  { timeout: 900_000 },
  async ({ onTestFinished }) => {
    const { remove, ...place } = await freshDatabase();
    const entry = await bundle('apps/server/src/main.ts');
    const start = () => spawnServer(isolatedSettings(place.dataDir, place.databaseUrl), [entry]);
    let running = await start();
    onTestFinished(() => running.stop().then(remove));
    const server = { url: running.url };
    const { manager, rep, otherRep } = await createTeam(server);
    const writers = [writerFor(manager, 1), writerFor(rep, 1), writerFor(otherRep, 9)];
    const acknowledged = () => writers.flatMap((writer) => [...writer.acknowledged]);

    async function storedVersions() {
      const db = await openDatabase(place);
      const rows = await db.selectFrom('tasks').select(['id', 'version']).execute();
      await db.destroy();
      return new Map(rows.map(({ id, version }) => [id, version]));
    }

    for (let kill = 0; kill < KILLS; kill++) {
      let writing: Promise<unknown> = Promise.resolve();
      await new Promise<void>((underWay, failed) => {
        writing = Promise.all(writers.map((writer) => writer.writeUntilCutOff(underWay)));
        writing.catch(failed);
      });
      await setTimeout(20 + 7 * kill);
      await running.stop('SIGKILL');
      await writing;

      running = await start();
      server.url = running.url;
      const stored = await storedVersions();
      expect(acknowledged().filter(([id, version]) => (stored.get(id) ?? 0) < version)).toEqual([]);
    }

    for (const writer of writers) await writer.finish();
    expect(acknowledged().length).toBeGreaterThan(KILLS);
    expect(await storedVersions()).toEqual(new Map(acknowledged().map(([id]) => [id, 2])));
  },
);
