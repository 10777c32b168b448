import type { FastifyInstance } from 'fastify';

/** Under the ten seconds that Docker allows before it kills. */
const GRACE_MS = 8000;
const SWEEP_MS = 50;

/** Stops listening and lets the requests under way finish, but waits for no client for ever. */
export async function shutDown(app: FastifyInstance): Promise<void> {
  // A kept-alive connection turns idle only once its last reply is out.
  const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  try {
    await app.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(deadline);
  }
}
