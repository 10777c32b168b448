import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { backUp } from '../src/backup/back-up';
import { restore } from '../src/backup/restore';
import { lastMigrationOf } from '../src/db/migrate';
import { connectToFile, openDatabase, SQLITE_FILE } from '../src/db/open';
import type { Db } from '../src/db/tables';
import { clientOf, ON_POSTGRES, PASSWORD, signUp, startTestServer } from './harness';
import { contentsOf, createWorld } from './world';

let folder: string;
let files = 0;
beforeAll(async () => void (folder = await mkdtemp(join(tmpdir(), 'crm-backup-'))));
afterAll(() => rm(folder, { recursive: true }));
const newFile = () => join(folder, `${files++}.sqlite`);

async function serve(options = {}) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}

async function served(options = {}) {
  const server = await serve(options);
  return { server, world: await createWorld(server), file: newFile() };
}

/** A restore changes each dealership's epoch, and nothing else. */
async function dataOf(db: Db) {
  const contents = await contentsOf(db);
  return { ...contents, dealerships: contents.dealerships!.map(({ epoch, ...rest }) => rest) };
}

const markAsNewer = (db: Db) =>
  sql`insert into kysely_migration values ('9999-later', '2099-01-01')`.execute(db);

test('a round trip keeps every row, photo and sign-in, and has phones download afresh', async () => {
  const { server, world, file } = await served();
  for (let count = 0; count < 120; count++) await world.createCustomer();
  const { cursor } = await world.rep.get('/sync');
  await backUp(server.place, file);

  const target = await serve();
  await restore(target.place, file);
  await target.restart();
  expect(await dataOf(target.db)).toEqual(await dataOf(server.db));
  const rep = clientOf(target, world.rep.accessToken);
  expect(await rep.get(`/files/${world.records.files.id}`)).toEqual(world.photo);
  expect((await world.rep.get(`/sync?cursor=${cursor}`)).reset).toBe(false);
  expect((await rep.get(`/sync?cursor=${cursor}`)).reset).toBe(true);
  if (process.platform !== 'win32') expect((await stat(file)).mode & 0o077).toBe(0);
});

test('a backup made amid writes is of one moment', async () => {
  const { server, world, file } = await served();
  let isDone = false;
  const writing = (async () => {
    while (!isDone) await world.addVisit(await world.createCustomer());
  })();
  await world.createCustomer();
  await backUp(server.place, file).finally(() => (isDone = true));
  await writing;

  const target = await serve();
  await restore(target.place, file);
  const { dealerships, customers, visits } = await contentsOf(target.db);
  expect(Math.max(...[...customers!, ...visits!].map(({ seq }) => seq))).toBe(dealerships![0].seq);
});

test.runIf(ON_POSTGRES)('data moves from SQLite to PostgreSQL', async () => {
  const { server, world, file } = await served({ databaseUrl: undefined });
  await backUp({ dataDir: server.place.dataDir }, file);
  const target = await serve();
  await restore(target.place, file);
  await target.restart();
  expect(await dataOf(target.db)).toEqual(await dataOf(server.db));
  const rep = clientOf(target, world.rep.accessToken);
  const visit = await rep.patch(`/visits/${world.records.visits.id}`, { status: 'in_progress' });
  expect(visit).toMatchObject({ status: 'in_progress', notes: world.records.visits.notes });
});

test('neither a backup nor a restore overwrites unasked', async () => {
  const { server, world, file } = await served();
  await backUp(server.place, file);
  const backedUp = await dataOf(server.db);
  await world.createCustomer();
  const later = await contentsOf(server.db);

  await expect(backUp(server.place, file)).rejects.toThrow('--force');
  await expect(restore(server.place, file)).rejects.toThrow('--force');
  const live = join(server.place.dataDir, SQLITE_FILE);
  await expect(backUp(server.place, live, { force: true })).rejects.toThrow('database itself');
  expect(await contentsOf(server.db)).toEqual(later);
  await restore(server.place, file, { force: true });
  expect(await dataOf(server.db)).toEqual(backedUp);
});

test('a cut, empty, foreign, inconsistent or newer file changes nothing, even if forced', async () => {
  const { server, file } = await served();
  await backUp(server.place, file);
  const whole = await readFile(file);
  const before = await contentsOf(server.db);
  const restoring = async (content: Buffer | string, alter?: (db: Db) => Promise<unknown>) => {
    const spoiled = newFile();
    await writeFile(spoiled, content);
    const db = alter && connectToFile(spoiled);
    if (db) await alter(db).finally(() => db.destroy());
    return restore(server.place, spoiled, { force: true });
  };

  for (const content of [whole.subarray(0, whole.length / 2), '', 'account_no,month,amount']) {
    await expect(restoring(content)).rejects.toThrow('is not a whole');
  }
  await expect(restoring(whole, markAsNewer)).rejects.toThrow('newer version');
  const orphanRows = async (db: Db) => {
    await sql`pragma foreign_keys = off`.execute(db);
    await db.deleteFrom('customers').execute();
  };
  await expect(restoring(whole, orphanRows)).rejects.toThrow(/foreign key/i);
  expect(await contentsOf(server.db)).toEqual(before);
});

test('a mistyped data folder is an error, not an empty backup', async () => {
  const dataDir = join(folder, 'mistyped');
  const before = await readdir(folder);
  await expect(backUp({ dataDir }, newFile())).rejects.toThrow('There is no data');
  expect(existsSync(dataDir)).toBe(false);
  expect(await readdir(folder)).toEqual(before);
});

test('a database from a newer version is refused untouched', async () => {
  const server = await serve();
  await signUp(server);
  await markAsNewer(server.db);
  const before = await contentsOf(server.db);
  await expect(openDatabase(server.place)).rejects.toThrow('newer version');
  expect(await contentsOf(server.db)).toEqual(before);
});

// Each holds the same records, in its release's tables. Every later version must open them as they are.
const RELEASES = ['0.1.0', '0.2.0'];
const fixture = (name: string) => fileURLToPath(new URL(`fixtures/${name}`, import.meta.url));

test.each(RELEASES)('a database of %s is brought up to date, with every row', async (release) => {
  const dataDir = await mkdtemp(join(folder, 'upgraded-'));
  await copyFile(fixture(`${release}.sqlite`), join(dataDir, SQLITE_FILE));
  const old = connectToFile(join(dataDir, SQLITE_FILE));
  const before = await contentsOf(old);
  await old.destroy();

  const db = await openDatabase({ dataDir });
  onTestFinished(() => db.destroy());
  expect(await lastMigrationOf(db)).toBe(await lastMigrationOf((await serve()).db));
  expect(before.visits).not.toEqual([]);
  expect(await contentsOf(db)).toMatchObject(before);
});

test.each(RELEASES)('a backup of %s restores whole', async (release) => {
  const expected = JSON.parse(await readFile(fixture('contents.json'), 'utf8'));
  const server = await serve();
  await restore(server.place, fixture(`${release}.sqlite`));
  await server.restart();

  const credentials = { email: expected.email, password: PASSWORD };
  const rep = clientOf(
    server,
    (await clientOf(server).post('/auth/sign-in', credentials)).accessToken,
  );
  for (const [path, items] of Object.entries<object[]>(expected.lists)) {
    expect(await rep.list(path), path).toMatchObject(items);
  }
  const photo = await rep.get(`/files/${expected.lists['/issues'][0].photoIds[0]}`);
  expect(photo.toString('base64')).toBe(expected.photo);
  const [open] = await rep.list('/visits?status=in_progress');
  await rep.patch(`/visits/${open.id}`, { status: 'completed', outcome: 'productive' });
});
