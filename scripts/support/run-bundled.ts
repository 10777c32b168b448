import path from 'node:path';
import { build } from 'esbuild';
import { root, runNode } from './run';

/** Bundles a program's own code into one file, and gives its path. */
export async function bundle(entry: string): Promise<string> {
  // Two folders deep, like this file, so that the bundle finds the same root.
  const outfile = path.join(root, 'node_modules/.cache', `${entry.replace(/\W/g, '-')}.mjs`);
  await build({
    absWorkingDir: root,
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    packages: 'external',
    tsconfig: 'tsconfig.json',
    alias: { '@crm/domain': './packages/domain/src' },
  });
  return outfile;
}

/**
 * For a program that imports both the app's code and the server's: tsx would load the app as
 * CommonJS, with a second copy of the domain.
 */
export async function runBundled(entry: string, args: string[] = []): Promise<void> {
  await runNode([await bundle(entry), ...args]);
}
