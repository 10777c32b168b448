// Builds what has changed into dist/. Name a target (server, web) to build only that one.
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';
import { fingerprint } from './support/fingerprint';
import { main, mobileDir, root, runExpo, serverEntry, webDir } from './support/run';

type Target = { name: string; output: string; sources: string[]; build: () => Promise<void> };

const commonSources = ['package.json', 'package-lock.json', 'packages/domain/src', 'scripts'];
const notAppSource = /^(\..*|node_modules|test|dist|ios|android|expo-env\.d\.ts)$/;

async function buildServer(): Promise<void> {
  await build({
    entryPoints: [path.join(root, 'apps/server/src/main.ts')],
    outfile: serverEntry,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    banner: { js: '#!/usr/bin/env node' },
    // The domain and its own libraries go into the bundle, since workspaces are not published.
    external: Object.keys(manifest.dependencies),
  });
}

async function buildWeb(): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', webDir]);
  const { addOfflineSupport } = await import('./support/offline-web');
  await addOfflineSupport(webDir);
}

const targets: Target[] = [
  { name: 'server', output: serverEntry, sources: ['apps/server/src'], build: buildServer },
  {
    name: 'web',
    output: webDir,
    sources: readdirSync(mobileDir)
      .filter((name) => !notAppSource.test(name))
      .map((name) => `apps/mobile/${name}`),
    build: buildWeb,
  },
];

async function buildIfChanged(target: Target): Promise<void> {
  const stamp = path.join(root, 'dist', `${target.name}.sha256`);
  // Expo writes these settings into the bundle.
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const current = fingerprint([...commonSources, ...target.sources]) + settings.sort().join();
  const isBuilt = existsSync(target.output) && existsSync(stamp);
  if (isBuilt && readFileSync(stamp, 'utf8') === current) return;

  console.log(`Building the ${target.name} bundle…`);
  rmSync(stamp, { force: true });
  mkdirSync(path.dirname(stamp), { recursive: true });
  await target.build();
  writeFileSync(stamp, current);
}

main(async () => {
  const only = process.argv[2];
  for (const target of targets) if (!only || only === target.name) await buildIfChanged(target);
});
