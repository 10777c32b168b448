// Serves the API on the local network, and starts Expo's dev server pointed at it.
import { networkInterfaces } from 'node:os';
import { main, runExpo } from './support/run';
import { spawnServer } from './support/server-process';

function localNetworkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new Error('This computer is on no network. Join the same Wi-Fi as the phone.');
  return found.address;
}

main(async () => {
  // Expo's own setting picks the address on a computer that has several.
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? localNetworkAddress();
  const server = await spawnServer({ ...process.env, HOST: '0.0.0.0' });
  const url = `http://${address}:${new URL(server.url).port}`;
  console.log(`The server is at ${url}. Scan the code below with a phone on the same network.`);
  try {
    await runExpo(['start', ...process.argv.slice(2)], { EXPO_PUBLIC_SERVER_URL: url });
  } finally {
    await server.stop();
  }
});
