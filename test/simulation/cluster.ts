import { setTimeout } from 'node:timers/promises';
import { overHttp } from '../../apps/mobile/test/node/support';
import { openDatabase, type DatabasePlace } from '../../apps/server/src/db/open';
import { fromSource, isolatedSettings, spawnServer } from '../../scripts/support/server-process';
import type { Backend } from './backend';
import { logEffects } from './effects';

/**
 * Two server processes on one PostgreSQL, which take requests in turn. A restart kills one while it
 * has requests in hand, and starts another in its place. It takes several schedules at once.
 */
export async function clusterBackend(place: DatabasePlace) {
  const spawn = () => spawnServer(isolatedSettings(place.dataDir, place.databaseUrl), fromSource);
  const up = await Promise.all([spawn(), spawn()]);
  const db = await openDatabase(place);
  await logEffects(db, true);
  const counts = { requests: 0, kills: 0, requestsCutOff: 0, answeredBy: new Set<number>() };
  let killWanted = false;
  let replacing = Promise.resolve();

  async function killAndReplace(victim: (typeof up)[number]) {
    up.splice(up.indexOf(victim), 1);
    await setTimeout(counts.kills++ % 8);
    await victim.stop('SIGKILL');
    up.push(await spawn());
  }

  const backend: Backend = {
    db,
    now: () => Date.now(),
    begin: () => ({ now: Date.now() }),
    async send(request) {
      const server = up[counts.requests++ % up.length]!;
      if (killWanted && up.length === 2 && request.path === '/batch') {
        killWanted = false;
        replacing = killAndReplace(server);
      }
      const answer = await overHttp({ ...request, origin: server.url }).catch((error) => {
        counts.requestsCutOff++;
        throw error;
      });
      counts.answeredBy.add(server.pid);
      return answer;
    },
    async restart() {
      killWanted = true;
    },
    async close() {
      await replacing;
      await Promise.all([db.destroy(), ...up.map((server) => server.stop())]);
    },
  };
  return { backend, counts };
}
