import { Migrator, sql, type Migration } from 'kysely';
import * as firstRelease from './migrations/0001-first-release';
import * as visitsByRep from './migrations/0002-visits-by-rep';
import type { Db } from './tables';

/** Imported by name, since the server ships as one bundle. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-first-release': firstRelease,
  '0002-visits-by-rep': visitsByRep,
};

export class NewerDatabase extends Error {
  constructor() {
    super('This data is from a newer version of Wholesale Parts CRM. Upgrade to open it.');
  }
}

function isMissingTable(error: unknown): boolean {
  const { code, message } = error as NodeJS.ErrnoException;
  return code === '42P01' || message.startsWith('no such table');
}

/** None for an empty database. Only reads, and refuses one that a later version has migrated. */
export async function lastMigrationOf(db: Db): Promise<string | undefined> {
  const applied = sql<{ name: string }>`select name from kysely_migration order by name`;
  const { rows } = await applied.execute(db).catch((error: unknown) => {
    if (isMissingTable(error)) return { rows: [] };
    throw error;
  });
  if (rows.some(({ name }) => !(name in MIGRATIONS))) throw new NewerDatabase();
  return rows.at(-1)?.name;
}

/** Brings the tables up to date, or up to the named migration. */
export async function migrate(db: Db, upTo?: string): Promise<void> {
  await lastMigrationOf(db);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error;
}
