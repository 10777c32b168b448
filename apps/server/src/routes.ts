import { sql } from 'kysely';
import { authRoutes } from './auth/routes';
import { dealershipRoutes } from './dealerships/routes';
import { fileRoutes } from './files/routes';
import { openApiRoute } from './http/openapi';
import { route, type Route } from './http/route';
import { importRoutes } from './imports/routes';
import { insightRoutes } from './insights/routes';
import { noteRoutes } from './notes/routes';
import { readRoutes } from './records/read-routes';
import { writeRoutes } from './records/write-routes';
import { syncRoutes } from './sync/routes';

const health = route({
  method: 'GET',
  path: '/health',
  access: 'public',
  summary: 'Succeeds while the database answers',
  async handle({ services }) {
    await sql`select 1`.execute(services.db);
    return { status: 'ok' };
  },
});

/** Every route of the API. */
export const ROUTES: readonly Route[] = [
  health,
  openApiRoute(() => ROUTES),
  ...authRoutes,
  ...dealershipRoutes,
  ...readRoutes,
  ...writeRoutes,
  ...noteRoutes,
  ...syncRoutes,
  ...fileRoutes,
  ...importRoutes,
  ...insightRoutes,
];
