import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { serverEntry } from './run';

export type ServerProcess = {
  url: string;
  pid: number;
  /** The most memory that it has ever held, by the kernel's own count. Known on Linux only. */
  peakMegabytes: () => number | undefined;
  /** All that it has printed so far. */
  output: () => string;
  /** Resolves to the exit code. SIGKILL stands in for a crash. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
};

/** Node's arguments for running the server without a build. */
export const fromSource = ['--import', 'tsx', 'apps/server/src/main.ts'];

/** Settings for a server on a free loopback port, untouched by this shell's own DATABASE_URL. */
export function isolatedSettings(dataDir: string, databaseUrl?: string): NodeJS.ProcessEnv {
  const settings = { HOST: '127.0.0.1', PORT: '0', DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
  return { ...process.env, ...settings };
}

/** Starts the server in a process of its own, and waits until it has printed its address. */
export async function spawnServer(
  env: NodeJS.ProcessEnv,
  nodeArguments = [serverEntry],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, { env, stdio: ['ignore', 'pipe', 'pipe'] });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const address = /(http:\/\/[^\s"]+:\d+)\D/.exec(output)?.[1];
      if (!address) return;
      child.stdout.off('data', findAddress);
      resolve(address);
    });
    closed.then(() => reject(new Error(`The server did not start: ${output.trim()}`)), reject);
  });

  return {
    url,
    pid: child.pid!,
    peakMegabytes() {
      const status = `/proc/${child.pid}/status`;
      if (!existsSync(status)) return undefined;
      return (Number(/VmHWM:\s*(\d+)/.exec(readFileSync(status, 'utf8'))![1]) * 1024) / 1e6;
    },
    output: () => output,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
