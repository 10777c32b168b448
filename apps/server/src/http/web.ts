import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { noSuchPath } from './errors';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
/** The API and anything with a file extension: a missing script must not come back as a page. */
const NOT_A_SCREEN = /^\/api(\/|\?|$)|^[^?]*\.\w+(\?|$)/;

/** Serves the web build, where there is one, with its index page for each of the app's screens. */
export async function serveWeb(app: FastifyInstance, webDir: string | undefined): Promise<void> {
  const built = webDir !== undefined && existsSync(join(webDir, 'index.html'));
  if (built) {
    await app.register(staticFiles, {
      root: resolve(webDir),
      cacheControl: false,
      setHeaders(reply, path) {
        const lifetime = HASHED_NAME.test(path)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache';
        void reply.header('cache-control', lifetime);
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const reading = request.method === 'GET' || request.method === 'HEAD';
    if (!built || !reading || NOT_A_SCREEN.test(request.url)) throw noSuchPath();
    return reply.sendFile('index.html');
  });
}
