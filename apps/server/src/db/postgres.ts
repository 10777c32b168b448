import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

export function postgresDialect(connectionString: string): Dialect {
  // Counts, sums and cents arrive as numbers, as they do from SQLite.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 30_000 });
  // A dropped connection fails the query that uses it; unheard, its event would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
