// Each workspace is checked apart, so that none can lean on another's globals.
import { createRequire } from 'node:module';
import { main, runNode } from './support/run';

const tsc = createRequire(import.meta.url).resolve('typescript/bin/tsc');
const projects = ['packages/domain', 'apps/server', 'apps/mobile', '.'];

main(async () => {
  for (const project of projects) {
    console.log(`Checking the types in ${project === '.' ? 'scripts and bench' : project}`);
    await runNode([tsc, '--project', project]).catch(() => (process.exitCode = 1));
  }
});
