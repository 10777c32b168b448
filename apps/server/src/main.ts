import { fileURLToPath } from 'node:url';
import { startServer } from './app';

// Bundled, this file lies in dist/server; as source, in apps/server/src.
const packageRoot = new URL(
  import.meta.url.endsWith('.ts') ? '../../../' : '../../',
  import.meta.url,
);

const server = await startServer({
  port: Number(process.env.PORT || 3000),
  host: process.env.HOST || undefined,
  dataDir: process.env.DATA_DIR || 'data',
  databaseUrl: process.env.DATABASE_URL,
  webDir: fileURLToPath(new URL('dist/web', packageRoot)),
  log: { level: 'warn' },
});
console.log(`Wholesale Parts CRM is running at ${server.url}`);

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
