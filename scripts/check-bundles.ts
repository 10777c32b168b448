// Bundles the app for iOS and Android, which catches imports that only a browser accepts.
import path from 'node:path';
import { main, root, runExpo } from './support/run';

main(async () => {
  // Hermes ships no compiler for Linux on Arm.
  const lacksHermes = process.platform === 'linux' && process.arch !== 'x64';
  await runExpo([
    'export',
    ...['--platform', 'ios', '--platform', 'android'],
    ...['--output-dir', path.join(root, 'dist/native')],
    ...(lacksHermes ? ['--no-bytecode'] : []),
  ]);
});
