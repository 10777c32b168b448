import { existsSync } from 'node:fs';
import { chmod, mkdtemp, realpath, rename, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { sql } from 'kysely';
import { migrate } from '../db/migrate';
import { connectToExisting, connectToFile, SQLITE_FILE, type DatabasePlace } from '../db/open';
import type { Db } from '../db/tables';
import { copyTables, postgresRows, tablesOf } from './copy-tables';

async function copyPostgres(source: Db, lastMigration: string, file: string): Promise<void> {
  const target = connectToFile(file);
  try {
    await migrate(target, lastMigration);
    const tables = await tablesOf(target);
    // One snapshot, whatever is written meanwhile.
    const snapshot = source.transaction().setIsolationLevel('repeatable read');
    await snapshot.execute((from) =>
      target.transaction().execute((to) => copyTables(tables, { from, read: postgresRows, to })),
    );
  } finally {
    await target.destroy();
  }
}

async function isLiveFile({ dataDir }: DatabasePlace, file: string): Promise<boolean> {
  if (!existsSync(dataDir) || !basename(file).startsWith(SQLITE_FILE)) return false;
  const isInDataDir = (await realpath(dirname(file))) === (await realpath(dataDir));
  return isInDataDir && /^(-wal|-shm)?$/.test(basename(file).slice(SQLITE_FILE.length));
}

/** Writes everything to one SQLite file, from either database, without changing or pausing it. */
export async function backUp(
  place: DatabasePlace,
  file: string,
  { force = false } = {},
): Promise<void> {
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  if (await isLiveFile(place, file)) throw new Error(`${file} is the database itself.`);
  if (existsSync(file) && !force) throw new Error(`${file} exists. Add --force to replace it.`);

  // Written beside its place and then renamed, so a file with the backup's name is always whole.
  const folder = await mkdtemp(`${file}.unfinished-`);
  const unfinished = join(folder, SQLITE_FILE);
  try {
    const { db, lastMigration } = await connectToExisting(place);
    const copying = place.databaseUrl
      ? copyPostgres(db, lastMigration, unfinished)
      : sql`vacuum into ${unfinished}`.execute(db);
    await copying.finally(() => db.destroy());
    // It holds the signing key and the password hashes.
    await chmod(unfinished, 0o600);
    await rename(unfinished, file);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
