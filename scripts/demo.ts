// Serves a made-up dealership from its own folder, whatever the settings for real data say.
import path from 'node:path';
import { prepareDemoFolder } from '../apps/server/src/demo/folder';
import { main, root, runNode, serverEntry } from './support/run';

const dataDir = path.join(root, 'demo-data');

main(async () => {
  console.log(await prepareDemoFolder(dataDir));
  const env = { ...process.env, DATA_DIR: dataDir, DATABASE_URL: undefined };
  await runNode([serverEntry], { env });
});
