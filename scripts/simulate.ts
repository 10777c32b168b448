// Runs the queue simulation: `npm run simulate -- [--schedules N] [--from SEED] [--processes N]`,
// or replays one schedule step by step with `--seed SEED`.
import { main } from './support/run';
import { runBundled } from './support/run-bundled';

main(() => runBundled('test/simulation/main.ts', process.argv.slice(2)));
