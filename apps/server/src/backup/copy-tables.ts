import { sql } from 'kysely';
import type { Db } from '../db/tables';

type Row = Record<string, unknown>;

/** Reads a table in batches. */
export type RowReader = (db: Db, table: string) => AsyncIterable<Row[]>;

/** Small, since a row may be a photo. */
const BATCH_ROWS = 50;

/** A SQLite database's tables in the order of their making, which puts each after those it needs. */
export async function tablesOf(sqlite: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from sqlite_master
    where type = 'table' and name not like 'sqlite%' and name not like 'kysely%'
    order by rowid`.execute(sqlite);
  return rows.map(({ name }) => name);
}

export const sqliteRows: RowReader = async function* (db, table) {
  for (let after: unknown = 0; ;) {
    const { rows } = await sql<Row>`
      select rowid as "copyPlace", * from ${sql.id(table)}
      where rowid > ${after} order by rowid limit ${BATCH_ROWS}`.execute(db);
    if (rows.length === 0) return;
    after = rows.at(-1)?.copyPlace;
    yield rows.map(({ copyPlace, ...row }) => row);
  }
};

/** Needs a transaction. */
export const postgresRows: RowReader = async function* (trx, table) {
  await sql`declare copied no scroll cursor for select * from ${sql.id(table)}`.execute(trx);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(BATCH_ROWS)} from copied`.execute(trx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copied`.execute(trx);
};

export async function copyTables(
  tables: string[],
  { from, read, to }: { from: Db; read: RowReader; to: Db },
): Promise<void> {
  for (const table of tables) {
    for await (const rows of read(from, table)) {
      const columns = Object.keys(rows[0] ?? {}).map((name) => sql.id(name));
      const values = rows.map((row) => sql`(${sql.join(Object.values(row))})`);
      await sql`
        insert into ${sql.id(table)} (${sql.join(columns)}) values ${sql.join(values)}`.execute(to);
    }
  }
}
