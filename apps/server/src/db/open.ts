import { accessSync, constants, existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely } from 'kysely';
import { lastMigrationOf, migrate, NewerDatabase } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export const SQLITE_FILE = 'crm.sqlite';

export interface DatabasePlace {
  dataDir: string;
  /** PostgreSQL, in place of SQLite in `dataDir`. */
  databaseUrl?: string;
}

export function connectToFile(file: string): Db {
  return new Kysely<Tables>({ dialect: sqliteDialect(file) });
}

function connect({ dataDir, databaseUrl }: DatabasePlace): Db {
  if (databaseUrl) return new Kysely<Tables>({ dialect: postgresDialect(databaseUrl) });
  const file = join(dataDir, SQLITE_FILE);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // SQLite would open it read-only without a word.
  accessSync(existsSync(file) ? file : dataDir, constants.W_OK);
  return connectToFile(file);
}

function explained(error: unknown, { dataDir, databaseUrl }: DatabasePlace): Error {
  if (error instanceof NewerDatabase) return error;
  const { message, code, syscall } = error as NodeJS.ErrnoException;
  if (databaseUrl) return new Error(`Cannot use the database in DATABASE_URL: ${message || code}.`);
  if (!syscall) return new Error(`Cannot use ${join(dataDir, SQLITE_FILE)}: ${message}.`);
  return new Error(
    `Cannot write to the data folder ${dataDir} (${code}). Set DATA_DIR to another.`,
  );
}

async function connectAnd<Result>(
  place: DatabasePlace,
  firstUse: (db: Db) => Promise<Result>,
): Promise<[Db, Result]> {
  let db: Db | undefined;
  try {
    db = connect(place);
    return [db, await firstUse(db)];
  } catch (error) {
    await db?.destroy();
    throw explained(error, place);
  }
}

/** Connects, and makes the tables or brings them up to date. */
export async function openDatabase(place: DatabasePlace): Promise<Db> {
  const [db] = await connectAnd(place, migrate);
  return db;
}

/** Connects and changes nothing. A mistyped setting is an error here, not an empty database. */
export async function connectToExisting(
  place: DatabasePlace,
): Promise<{ db: Db; lastMigration: string }> {
  if (place.databaseUrl || existsSync(join(place.dataDir, SQLITE_FILE))) {
    const [db, lastMigration] = await connectAnd(place, lastMigrationOf);
    if (lastMigration) return { db, lastMigration };
    await db.destroy();
  }
  const where = place.databaseUrl ? 'the database in DATABASE_URL' : place.dataDir;
  throw new Error(`There is no data in ${where}. Use the same settings as the server.`);
}
