import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Kysely, Migrator, type Dialect, type Migration } from 'kysely';
import * as firstRelease from './migrations/0001-first-release';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export const SQLITE_FILE = 'crm.sqlite';

/** Imported by name, since the server ships as one bundle. */
export const MIGRATIONS: Record<string, Migration> = { '0001-first-release': firstRelease };

export interface DatabasePlace {
  dataDir: string;
  /** PostgreSQL, in place of SQLite in `dataDir`. */
  databaseUrl?: string;
}

async function dialectFor({ dataDir, databaseUrl }: DatabasePlace): Promise<Dialect> {
  if (databaseUrl) return postgresDialect(databaseUrl);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  return sqliteDialect(join(dataDir, SQLITE_FILE));
}

/** Connects, and brings the tables up to date. */
export async function openDatabase(place: DatabasePlace): Promise<Db> {
  const db = new Kysely<Tables>({ dialect: await dialectFor(place) });
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
