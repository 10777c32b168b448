import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll } from 'vitest';
import { startServer, type ServerOptions } from '../src/app';
import type { DatabasePlace } from '../src/db/open';

export const PASSWORD = 'brake pads and rotors';
export const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);
export const DAY_MS = 86_400_000;

/** Where `createCustomer` puts a shop. */
export const SHOP = { lat: 41.8781, lng: -87.6298 };

async function administer(statement: string) {
  const admin = new pg.Client(process.env.TEST_DATABASE_URL);
  await admin.connect();
  await admin.query(statement).finally(() => admin.end());
}

/** An empty data folder, with an empty PostgreSQL database when TEST_DATABASE_URL is set. */
export async function freshDatabase(): Promise<DatabasePlace & { remove(): Promise<void> }> {
  const dataDir = await mkdtemp(join(tmpdir(), 'crm-test-'));
  const removeFolder = () => rm(dataDir, { recursive: true, force: true });
  if (!ON_POSTGRES) return { dataDir, remove: removeFolder };

  const name = `crm_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL!);
  url.pathname = name;
  return {
    dataDir,
    databaseUrl: url.href,
    remove: () => administer(`drop database ${name} with (force)`).finally(removeFolder),
  };
}

export interface Reply {
  status: number;
  body: any;
  headers: Headers;
}

/** Calls take paths under /api. `send` gives any reply; the others give a success's body, or throw. */
export function clientOf(server: { url: string }, accessToken?: string) {
  async function send(method: string, path: string, body?: unknown, key?: string): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(`${server.url}/api${path}`, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...(key && { 'idempotency-key': key }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const { status, headers } = reply;
    const json = headers.get('content-type')?.includes('json');
    return {
      status,
      headers,
      body: json ? await reply.json() : Buffer.from(await reply.arrayBuffer()),
    };
  }

  const succeeding = (method: string) => async (path: string, body?: unknown, key?: string) => {
    const reply = await send(method, path, body, key);
    if (reply.status < 300) return reply.body;
    throw new Error(`${method} ${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`);
  };
  const get = succeeding('GET');
  return {
    send,
    get,
    post: succeeding('POST'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
    /** The first page's items. */
    list: async (path: string): Promise<any[]> => (await get(path)).items,
    /** `"409 invite_used"`, for comparing a refusal at a glance. */
    async refusal(method: string, path: string, body?: unknown, key?: string) {
      const reply = await send(method, path, body, key);
      return `${reply.status} ${reply.body.code}`;
    },
  };
}

export type Client = ReturnType<typeof clientOf>;

/** A user with no dealership yet. */
export async function signUp(server: { url: string }, displayName = 'Sam Ortiz') {
  const account = { email: `${randomUUID()}@example.com`, password: PASSWORD, displayName };
  const { accessToken, refreshToken } = await clientOf(server).post('/auth/sign-up', account);
  const tokens: Record<'accessToken' | 'refreshToken', string> = { accessToken, refreshToken };
  return { ...account, ...tokens, ...clientOf(server, accessToken) };
}

/** A user in a dealership. `id` is their member id. */
export type Account = Awaited<ReturnType<typeof signUp>> & { id: string };

/** A fresh dealership with a manager and two reps, and ways to fill it. */
export async function createTeam(server: { url: string }, settings: object = {}) {
  const owner = await signUp(server, 'Morgan Hale');
  const dealership = await owner.post('/dealerships', { name: 'Lakeside Parts', ...settings });
  const manager: Account = { ...owner, id: (await owner.get('/me')).member.id };

  async function addMember(displayName: string, role = 'rep'): Promise<Account> {
    const user = await signUp(server, displayName);
    const { code } = await manager.post('/invites', { role });
    return { ...user, id: (await user.post('/invites/redeem', { code })).member.id };
  }
  const [rep, otherRep] = await Promise.all([addMember('Riley Stone'), addMember('Dana Cole')]);
  let accountNo = 1000;

  return {
    dealership,
    manager,
    rep,
    otherRep,
    addMember,
    /** A collision shop at SHOP, assigned to `rep`. */
    createCustomer: (fields: object = {}) =>
      manager.post('/customers', {
        name: 'Harbor Collision',
        type: 'collision',
        accountNo: String(++accountNo),
        ...SHOP,
        assignedRepId: rep.id,
        ...fields,
      }),
    addContact: (customer: { id: string }, fields: object = {}) =>
      manager.post('/contacts', {
        customerId: customer.id,
        name: 'Lee',
        phone: '555-0142',
        ...fields,
      }),
    /** Planned for now, for the customer's rep. */
    addVisit: (customer: { id: string }, fields: object = {}) =>
      manager.post('/visits', { customerId: customer.id, scheduledAt: daysFromNow(0), ...fields }),
    /** Logged by the manager, and theirs unless `assigneeId` is given. */
    addIssue: (customer: { id: string }, fields: object = {}) =>
      manager.post('/issues', {
        customerId: customer.id,
        category: 'damaged',
        description: 'Cracked headlamp',
        ...fields,
      }),
    /** For `rep`, due in a week. */
    addTask: (fields: object = {}) =>
      manager.post('/tasks', {
        title: 'Send quote',
        dueDate: dayFromNow(7),
        assigneeId: rep.id,
        ...fields,
      }),
    /** Running from today for a month. */
    addCampaign: (fields: object = {}) =>
      manager.post('/campaigns', {
        title: 'Winter brakes',
        body: 'Ten percent off pads',
        startDate: dayFromNow(0),
        endDate: dayFromNow(30),
        ...fields,
      }),
  };
}

export type Team = Awaited<ReturnType<typeof createTeam>>;

export const daysFromNow = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString();
export const dayFromNow = (days: number) => daysFromNow(days).slice(0, 10);
export const idsOf = (records: { id: string }[] = []) => records.map(({ id }) => id).sort();

/** A real server on a fresh database. Access tokens outlast a moved clock unless told otherwise. */
export async function startTestServer(options: Partial<ServerOptions> = {}) {
  const { remove, ...place } = await freshDatabase();
  let aheadMs = 0;
  const start = () =>
    startServer({
      ...place,
      accessTokenSeconds: 1e9,
      clock: () => new Date(Date.now() + aheadMs),
      log: { level: 'error' },
      ...options,
    });
  let running = await start();

  return {
    place,
    get url() {
      return running.url;
    },
    get db() {
      return running.db;
    },
    get app() {
      return running.app;
    },
    /** Runs `check` with the server's clock that far ahead. */
    async later<Result>(ms: number, check: () => Promise<Result>) {
      aheadMs += ms;
      return check().finally(() => (aheadMs -= ms));
    },
    /** Stops, and starts again on the same data. Clients follow it to its new port. */
    async restart() {
      await running.close();
      running = await start();
    },
    close: () => running.close().finally(remove),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for a test file, to be used inside its tests and hooks. */
export function serverForFile(options: Partial<ServerOptions> = {}): TestServer {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer(options)));
  afterAll(() => server.close());
  return new Proxy({} as TestServer, { get: (_, name) => server?.[name as keyof TestServer] });
}
