// Serves a made-up dealership from its own folder, whatever the settings for real data say.
import path from 'node:path';
import { main, root, runNode, runTypeScript, serverEntry } from './support/run';

const env = { ...process.env, DATA_DIR: path.join(root, 'demo-data'), DATABASE_URL: undefined };

main(async () => {
  // Fills DATA_DIR and prints the sign-ins.
  await runTypeScript(['apps/server/src/demo/main.ts'], { env });
  await runNode([serverEntry], { env });
});
