import path from 'node:path';
import { renderRouter } from 'expo-router/testing-library';

/** The whole app on its real routes. This turns on Jest's fake timers. */
export function renderApp(initialUrl = '/') {
  return renderRouter(path.join(__dirname, '../../../src/app'), { initialUrl });
}
