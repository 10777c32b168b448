import { LIMITS } from '@crm/domain';
import compress, { type FastifyCompressOptions } from '@fastify/compress';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { setUpTokens } from './auth/tokens';
import { openDatabase, type DatabasePlace } from './db/open';
import type { Db } from './db/tables';
import { serveApi } from './http/api';
import { answerError } from './http/errors';
import { RequestLog } from './http/request-log';
import { sendSecurityHeaders } from './http/security-headers';
import { shutDown } from './http/shutdown';
import { serveWeb } from './http/web';
import { ROUTES } from './routes';

/** For a request to arrive whole: long enough for a photo on one bar of signal. */
const REQUEST_TIMEOUT_MS = 5 * 60_000;

const COMPRESSION: FastifyCompressOptions = {
  encodings: ['br', 'gzip'],
  globalDecompression: false,
  // At once, up to a full page of a download. Under load, pages that wait for a thread pile up.
  syncThreshold: 2_000_000,
  zlibOptions: { level: 3 },
};

export interface ServerOptions extends DatabasePlace {
  /** 127.0.0.1 unless given. */
  host?: string;
  /** Any free port unless given. */
  port?: number;
  /** The web build to serve beside the API. */
  webDir?: string;
  /** The reverse proxies whose X-Forwarded headers are believed. */
  trustProxy?: string[];
  log?: FastifyServerOptions['logger'];
  accessTokenSeconds?: number;
  clock?: () => Date;
}

export interface RunningServer {
  /** The API hangs from `${url}/api`. */
  url: string;
  db: Db;
  app: FastifyInstance;
  /** Finishes the requests under way, then closes the database. */
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { host = '127.0.0.1', port = 0, log = false, clock = () => new Date() } = options;
  const db = await openDatabase(options);
  const app = Fastify({
    logger: log,
    logController: new RequestLog(),
    trustProxy: options.trustProxy ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    bodyLimit: LIMITS.bodyBytes,
    frameworkErrors: answerError,
  });
  app.addHook('onClose', () => db.destroy());
  const close = (): Promise<void> => shutDown(app);

  try {
    app.setErrorHandler(answerError);
    sendSecurityHeaders(app);
    await app.register(compress, COMPRESSION);
    const tokens = await setUpTokens(app, db, options.accessTokenSeconds);
    await serveApi(app, { db, tokens, now: () => clock().toISOString() }, ROUTES);
    await serveWeb(app, options.webDir);
    return { url: await app.listen({ host, port }), db, app, close };
  } catch (error) {
    await close();
    throw error;
  }
}
