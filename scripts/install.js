// Installs the dependencies unless they already match the lock file.
// Plain JavaScript, since it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const root = new URL('..', import.meta.url);

function lockedPackages(file) {
  const url = new URL(file, root);
  return existsSync(url) ? JSON.parse(readFileSync(url, 'utf8')).packages : {};
}

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`This needs Node 20.19 or later, and you have ${process.versions.node}.`);
  process.exit(1);
}

// npm writes this record last, so an interrupted install does not count.
const installed = lockedPackages('node_modules/.package-lock.json');
const isCurrent = Object.entries(lockedPackages('package-lock.json')).every(
  ([folder, { version, optional, devOptional }]) =>
    !folder.includes('node_modules/') ||
    (folder in installed ? installed[folder].version === version : optional || devOptional),
);

if (!isCurrent) {
  console.log('Installing dependencies. The first time takes a few minutes…');
  const started = Date.now();
  // `npm ci` starts from nothing, and would compile SQLite again after every small update.
  const install = Object.keys(installed).length === 0 ? 'ci' : 'install --no-save';
  const { status } = spawnSync(`npm ${install} --include=dev --global=false --no-audit --no-fund`, {
    cwd: fileURLToPath(root),
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
  console.log(`Installed in ${Math.round((Date.now() - started) / 1000)} s.`);
}
