import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  campaignApplies,
  COLLECTION_PATHS,
  commands,
  distanceM,
  localDay,
  locationVerdict,
  mayBeAssigned,
  parse,
  pointOf,
  type Collection,
} from '@crm/domain';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startServer } from '../src/app';
import { prepareDemoFolder } from '../src/demo/folder';
import { DEMO_PASSWORD, seedDealership, type Demo, type DemoOptions } from '../src/demo/seed';
import { clientOf, DAY_MS, idsOf, serverForFile, type Client } from './harness';

const server = serverForFile();
const seedAnother = (options: DemoOptions) =>
  seedDealership(server.db, { emailDomain: `${randomUUID()}.example.com`, ...options });

async function signIn(email: string, on: { url: string } = server) {
  const reply = await clientOf(on).post('/auth/sign-in', { email, password: DEMO_PASSWORD });
  return clientOf(on, reply.accessToken);
}

async function listAll(client: Client, path: string) {
  const items: any[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: any = await client.get(`${path}?limit=500${cursor && `&cursor=${cursor}`}`);
    items.push(...page.items);
    cursor = page.next && encodeURIComponent(page.next);
  }
  return items;
}

const byId = <Item extends { id: string }>(items: Item[]) =>
  new Map(items.map((item) => [item.id, item]));

describe('the made-up dealership', () => {
  let demo: Demo;
  beforeAll(async () => void (demo = await seedDealership(server.db)));

  test('is served to its manager record for record', async () => {
    const manager = await signIn('manager@example.com');
    expect((await manager.get('/me')).dealership).toEqual(demo.dealership);
    for (const [collection, records] of Object.entries(demo.records)) {
      expect(records.length, collection).toBeGreaterThan(0);
      const served = await listAll(manager, COLLECTION_PATHS[collection as Collection]);
      expect(byId(served), collection).toEqual(byId<{ id: string }>(records));
    }
    expect(demo.reps).toHaveLength(3);
    expect(demo.records.customers).toHaveLength(60);
    expect(new Set(demo.records.sales.map(({ month }) => month)).size).toBeGreaterThanOrEqual(24);
  });

  test('keeps the rules that the commands keep', () => {
    const { records, manager } = demo;
    const [members, customers] = [byId(records.members), byId(records.customers)];
    const [visits, campaigns] = [byId(records.visits), byId(records.campaigns)];
    const now = new Date().toISOString();

    for (const customer of records.customers) {
      parse(commands.createCustomer.schema, customer);
      const ends = records.visits.filter((visit) => visit.customerId === customer.id);
      const last = ends.flatMap((visit) => visit.checkOutAt ?? []).sort();
      expect(customer.lastVisitAt).toBe(last.at(-1) ?? null);
    }
    for (const contact of records.contacts) {
      parse(commands.addContact.schema, contact);
      expect(`${contact.phone} ${contact.email}`).toMatch(/-555-01\d\d (null|.+@example\.com)$/);
    }
    for (const visit of records.visits) {
      const customer = customers.get(visit.customerId)!;
      expect(visit.repId).toBe(customer.assignedRepId);
      expect(visit.outcome !== null).toBe(visit.status === 'completed');
      if (visit.status !== 'completed') continue;
      expect(visit.checkInAt! < visit.checkOutAt! && visit.checkOutAt! < now).toBe(true);
      expect(visit.notes).toMatch(/^[^{}]+$/);
      const fix = pointOf(visit.checkInLat, visit.checkInLng);
      const pin = pointOf(customer.lat, customer.lng);
      expect(visit.checkInDistanceM).toBe(fix && pin && distanceM(fix, pin));
    }
    for (const item of [...records.issues, ...records.tasks]) {
      const customer = customers.get(item.customerId!) ?? null;
      expect(mayBeAssigned(members.get(item.assigneeId)!, customer, manager)).toBe(true);
      if (item.visitId) expect(visits.get(item.visitId)!.customerId).toBe(item.customerId);
    }
    for (const { status, resolvedAt } of records.issues) {
      expect(resolvedAt !== null).toBe(status === 'resolved' || status === 'closed');
    }
    for (const { createdAt } of records.issueComments) expect(createdAt < now).toBe(true);
    for (const { campaignId, customerId, sentAt } of records.campaignSends) {
      const { type } = customers.get(customerId)!;
      expect(campaignApplies(campaigns.get(campaignId)!, type, localDay(sentAt))).toBe(true);
    }
  });

  test('shows every outcome and every location result', async () => {
    // On a fixed day, since the weekday changes how the dice fall.
    const { records } = await seedAnother({ now: new Date(2027, 0, 6, 12) });
    const done = records.visits.filter((visit) => visit.status === 'completed');
    expect(new Set(done.map((visit) => visit.outcome)).size).toBe(3);
    expect(new Set(done.map(locationVerdict)).size).toBe(5);
  });

  test('lets a rep download their shops, check in today and pull the change', async () => {
    const rep = await signIn('rep1@example.com');
    const downloaded: Record<string, any[]> = {};
    let page = { cursor: '', more: true, records: {} };
    while (page.more) {
      page = await rep.get(`/sync${page.cursor && `?cursor=${encodeURIComponent(page.cursor)}`}`);
      for (const [name, records] of Object.entries<any>(page.records)) {
        (downloaded[name] ??= []).push(...records);
      }
    }
    const own = demo.records.customers.filter((shop) => shop.assignedRepId === demo.reps[0]!.id);
    expect(idsOf(downloaded.customers)).toEqual(idsOf(own));

    const { id } = downloaded.visits!.find(
      (visit) => visit.status === 'planned' && localDay(visit.scheduledAt) === localDay(new Date()),
    );
    await rep.patch(`/visits/${id}`, { status: 'in_progress' });
    const changes = await rep.get(`/sync?cursor=${encodeURIComponent(page.cursor)}`);
    expect(changes.records.visits).toMatchObject([{ id, status: 'in_progress' }]);
  });
});

test('a seed repeats itself, at the size asked for, beside other dealerships', async () => {
  const size = { customers: 200, reps: 2, historyDays: 30, salesMonths: 3, noteLength: 300 };
  const now = new Date(2027, 0, 6, 12);
  const notesOf = ({ records }: Demo) => records.visits.flatMap((visit) => visit.notes || []);
  const first = await seedAnother({ ...size, now, seed: 7 });
  expect(notesOf(await seedAnother({ ...size, now, seed: 7 }))).toEqual(notesOf(first));
  expect(notesOf(await seedAnother({ ...size, now, seed: 8 }))).not.toEqual(notesOf(first));

  expect(notesOf(first).join('').length / notesOf(first).length / 300).toBeCloseTo(1, 0.7);
  expect(first.records.sales).toHaveLength(200 * 3);
  expect(await listAll(await signIn(first.reps[1]!.email), '/customers')).toHaveLength(100);
});

test('late on a Sunday each rep still has visits to make', async () => {
  const { reps, records } = await seedAnother({ now: new Date(2027, 0, 10, 23, 30) });
  const waiting = records.visits.filter(
    (visit) => visit.status === 'planned' && localDay(visit.scheduledAt) === '2027-01-10',
  );
  expect(new Set(waiting.map((visit) => visit.repId))).toEqual(new Set(idsOf(reps)));
});

describe('the demo’s folder', () => {
  async function emptyFolder() {
    const folder = await mkdtemp(join(tmpdir(), 'crm-demo-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    return folder;
  }

  async function asRep<Result>(dataDir: string, work: (rep: Client) => Promise<Result>) {
    const running = await startServer({ dataDir });
    return signIn('rep1@example.com', running).then(work).finally(running.close);
  }

  test('keeps changes for the day, and has visits again months later', async () => {
    const folder = await emptyFolder();
    const now = new Date();
    const note = await prepareDemoFolder(folder, now);
    expect(note).toMatch(/demo-password[^]+manager@example\.com[^]+rep3@example\.com/);
    const task = await asRep(folder, (rep) =>
      rep.post('/tasks', { title: 'Try the demo', dueDate: '2099-01-01' }),
    );
    expect(await prepareDemoFolder(folder, now)).toBe(note);
    expect(await asRep(folder, (rep) => rep.get(`/tasks/${task.id}`))).toEqual(task);

    const later = new Date(now.getTime() + 100 * DAY_MS);
    await prepareDemoFolder(folder, later);
    const visits = await asRep(folder, (rep) => listAll(rep, '/visits'));
    expect(visits.map((visit) => localDay(visit.scheduledAt))).toContain(localDay(later));
  });

  test('refuses a folder of real data, and leaves it as it is', async () => {
    const folder = await emptyFolder();
    await writeFile(join(folder, 'crm.sqlite'), 'real');
    await expect(prepareDemoFolder(folder)).rejects.toThrow('not the demo’s');
    expect(await readdir(folder)).toEqual(['crm.sqlite']);
  });
});
