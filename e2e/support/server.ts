import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isolatedSettings, spawnServer } from '../../scripts/support/server-process';

/** The built server on a temporary data folder. It keeps its address and data when restarted. */
export async function startTestServer() {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'crm-e2e-'));
  const settings = isolatedSettings(dataDir);
  let running = await spawnServer(settings);
  let isUp = true;
  const { url } = running;

  async function stop(signal?: NodeJS.Signals) {
    isUp = false;
    await running.stop(signal);
  }

  async function start() {
    if (!isUp) running = await spawnServer({ ...settings, PORT: new URL(url).port });
    isUp = true;
  }

  return {
    url,
    dataDir,
    stop,
    start,
    async restart() {
      await stop();
      await start();
    },
    async remove() {
      await stop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
