import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const mobileDir = path.join(root, 'apps/mobile');
export const webDir = path.join(root, 'dist/web');
export const serverEntry = path.join(root, 'dist/server/main.js');

/** The script behind an installed package's command. Running it with Node needs no shell. */
export function binOf(packageName: string): string {
  const manifest = createRequire(path.join(mobileDir, 'package.json')).resolve(
    `${packageName}/package.json`,
  );
  const { bin } = JSON.parse(readFileSync(manifest, 'utf8'));
  return path.join(path.dirname(manifest), typeof bin === 'string' ? bin : bin[packageName]);
}

/** Runs Node on this terminal, and fails if it does. */
export async function runNode(args: string[], options: SpawnOptions = {}): Promise<void> {
  const child = spawn(process.execPath, args, { cwd: root, stdio: 'inherit', ...options });
  const [code, signal] = await once(child, 'exit');
  if (code !== 0) throw new Error(`node ${args.join(' ')} ended with ${code ?? signal}`);
}

export function runTypeScript(args: string[], options?: SpawnOptions): Promise<void> {
  return runNode(['--import', 'tsx', ...args], options);
}

/** Expo's command, which has no need to call Expo's own servers. */
export function runExpo(args: string[], env: NodeJS.ProcessEnv = {}): Promise<void> {
  return runNode([binOf('expo'), ...args], {
    cwd: mobileDir,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

/** Runs a script's body, ending on one line instead of a stack when a step fails. */
export function main(body: () => Promise<void>): void {
  body().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
