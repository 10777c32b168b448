import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { lastMigrationOf, migrate, NewerDatabase } from '../db/migrate';
import { connectToFile, openDatabase, SQLITE_FILE, type DatabasePlace } from '../db/open';
import type { Db } from '../db/tables';
import { renewEpoch } from '../sync/epoch';
import { copyTables, sqliteRows, tablesOf } from './copy-tables';

/** Opens a scratch copy of a backup, checked and brought up to this version's tables. */
async function openBackup(file: string, scratch: string): Promise<Db> {
  await copyFile(file, scratch);
  await chmod(scratch, 0o600);
  let backup: Db | undefined;
  try {
    backup = connectToFile(scratch);
    const { rows } = await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(backup);
    if (rows[0]?.quick_check !== 'ok') throw new Error('it is damaged');
    if (!(await lastMigrationOf(backup))) throw new Error('it holds none of its tables');
    await migrate(backup);
    return backup;
  } catch (error) {
    await backup?.destroy();
    if (error instanceof NewerDatabase) throw error;
    throw new Error(
      `${file} is not a whole Wholesale Parts CRM backup: ${(error as Error).message}.`,
    );
  }
}

async function replaceData(place: DatabasePlace, backup: Db, force: boolean): Promise<void> {
  const tables = await tablesOf(backup);
  const db = await openDatabase(place);
  const replacing = db.transaction().execute(async (trx) => {
    const everyTable = sql.join(tables.map((table) => sql.id(table)));
    // Otherwise an account made after the check below would be lost unasked.
    if (place.databaseUrl) await sql`lock table ${everyTable}`.execute(trx);
    if (!force && (await trx.selectFrom('users').select('id').limit(1).executeTakeFirst())) {
      throw new Error('The database already holds data. Add --force to replace all of it.');
    }
    const emptying = place.databaseUrl
      ? [sql`truncate ${everyTable}`]
      : tables.toReversed().map((table) => sql`delete from ${sql.id(table)}`);
    for (const statement of emptying) await statement.execute(trx);
    await copyTables(tables, { from: backup, read: sqliteRows, to: trx });
    await renewEpoch(trx);
  });
  await replacing.finally(() => db.destroy());
}

/** Loads a backup into either database in one transaction: a failure changes nothing. */
export async function restore(
  place: DatabasePlace,
  file: string,
  { force = false } = {},
): Promise<void> {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  if (existsSync(`${file}-wal`)) {
    // Its latest writes are in that second file, and would be left behind.
    throw new Error(`${file} is a database in use. Make a backup of it, and restore that.`);
  }
  const folder = await mkdtemp(join(tmpdir(), 'crm-restore-'));
  try {
    const backup = await openBackup(file, join(folder, SQLITE_FILE));
    await replaceData(place, backup, force).finally(() => backup.destroy());
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
