import { PostgresDialect, type Dialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { rowMaker } from './rows';

/**
 * Queries by callback: V8 keeps the driver's own promises among its long-lived objects, and every
 * row with them, which makes each garbage collection several times as slow.
 */
function withQuickRows(client: pg.PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]): Promise<object> =>
    new Promise((resolve, reject) => {
      client.query({ text, values, rowMode: 'array' }, (error, result) => {
        if (error) return reject(error);
        const { command, rowCount, fields, rows } = result;
        resolve({ command, rowCount, rows: rows.map(rowMaker(fields)) });
      });
    });
  return { query: query as unknown as PostgresPoolClient['query'], release: client.release };
}

export function postgresDialect(connectionString: string): Dialect {
  // Counts, sums and cents arrive as numbers, as they do from SQLite.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 30_000,
    // The default suits spinning disks, and reads a whole table to find one rep's part of it.
    onConnect: (client) => client.query('set random_page_cost = 1.1'),
  });
  // A dropped connection fails the query that uses it; unheard, its event would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({
    pool: { connect: () => pool.connect().then(withQuickRows), end: () => pool.end() },
  });
}
