import { onTestFinished } from 'vitest';
import { fromSource, isolatedSettings, spawnServer } from '../../../scripts/support/server-process';
import { freshDatabase } from './harness';

/** The settings of a fresh database, which lasts for one test. */
export async function freshSettings(): Promise<NodeJS.ProcessEnv> {
  const { dataDir, databaseUrl, remove } = await freshDatabase();
  onTestFinished(remove);
  return isolatedSettings(dataDir, databaseUrl);
}

/** The server as users run it, in a process of its own, for one test. */
export async function serverProcess(settings: NodeJS.ProcessEnv, nodeOptions: string[] = []) {
  const server = await spawnServer(settings, [...nodeOptions, ...fromSource]);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}
