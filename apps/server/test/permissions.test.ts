import { randomUUID } from 'node:crypto';
import { COMMAND_ROUTES } from '@crm/domain';
import { beforeAll, describe, expect, test } from 'vitest';
import type { Route } from '../src/http/route';
import { ROUTES } from '../src/routes';
import { clientOf, serverForFile, signUp, type Account, type Client } from './harness';
import { contentsOf, createWorld, nameOf, SECRET, type World } from './world';

const server = serverForFile();
let home: World;
let abroad: World;
let newcomer: Client;
let former: Account;

beforeAll(async () => {
  [home, abroad, newcomer] = await Promise.all([
    createWorld(server),
    createWorld(server),
    signUp(server),
  ]);
  former = await home.addMember('Former Manager', 'manager');
  await home.manager.patch(`/members/${former.id}`, { active: false });
});

const named = (routes: readonly Route[]) => routes.map((route) => [nameOf(route), route] as const);
const guarded = ROUTES.filter(({ access }) => access !== 'public');
const forMembers = guarded.filter(({ access }) => access !== 'account');
const isCommand = (route: Route) =>
  COMMAND_ROUTES.some(({ method, path }) => method === route.method && path === route.path);

/** What every member of a dealership may read, and only managers change. */
const SHARED = /^\/(members|campaigns)\b/;
const homeIds = (withShared: boolean) =>
  Object.entries(home.records)
    .filter(([collection]) => withShared || !SHARED.test(`/${collection}`))
    .map(([, { id }]) => id as string);

/** Makes the call, and checks that it left the home dealership as it was. */
async function tryAtHome(client: Client, { method, path, body }: ReturnType<World['callTo']>) {
  const before = await contentsOf(server.db, home.dealership.id);
  const reply = await client.send(method, path, body, randomUUID());
  const after = await contentsOf(server.db, home.dealership.id);
  expect(after).toEqual(before);
  if (reply.status >= 300) expect(JSON.stringify(reply.body)).not.toContain(SECRET);
  const { status, body: answer } = reply.body.results?.[0] ?? reply;
  return `${status} ${answer.code}`;
}

test('only these routes need no sign-in, or no dealership', () => {
  const open = (level: string) => ROUTES.filter(({ access }) => access === level).map(nameOf);
  expect(open('public').sort()).toEqual([
    'GET /health',
    'GET /openapi.json',
    'POST /auth/refresh',
    'POST /auth/reset-password',
    'POST /auth/sign-in',
    'POST /auth/sign-out',
    'POST /auth/sign-up',
  ]);
  expect(open('account').sort()).toEqual([
    'GET /me',
    'POST /auth/change-password',
    'POST /dealerships',
    'POST /invites/redeem',
  ]);
});

test.each(named(guarded))('%s refuses no token and a deactivated member', async (_, route) => {
  expect(await tryAtHome(clientOf(server), home.callTo(route))).toBe('401 unauthorized');
  expect(await tryAtHome(former, home.callTo(route))).toBe('403 member_deactivated');
});

describe.each(named(forMembers))('%s', (name, route) => {
  const aimsAtHome = () => {
    const call = JSON.stringify(home.callTo(route));
    return homeIds(true).some((id) => call.includes(id));
  };

  test('refuses a user with no dealership', async () => {
    expect(await tryAtHome(newcomer, home.callTo(route))).toBe('403 no_dealership');
  });

  test('shows and changes nothing for another dealership', async () => {
    const { method, path, body } = home.callTo(route);
    if (aimsAtHome()) {
      expect(await tryAtHome(abroad.manager, { method, path, body })).toBe('404 not_found');
      return;
    }
    const before = await contentsOf(server.db, home.dealership.id);
    const reply = await abroad.manager.send(method, path, body);
    expect(reply.status).toBeLessThan(300);
    for (const id of [...homeIds(true), home.dealership.id]) {
      expect(JSON.stringify(reply.body)).not.toContain(id);
    }
    expect(await contentsOf(server.db, home.dealership.id)).toEqual(before);
  });

  test('shows and changes nothing of a colleague’s for a rep', async () => {
    const call = home.callTo(route);
    const isShared = SHARED.test(route.path);
    if (route.access === 'manager' || (isShared && route.method !== 'GET')) {
      expect(await tryAtHome(home.otherRep, call)).toBe('403 forbidden');
    } else if (aimsAtHome() && !isShared) {
      expect(await tryAtHome(home.otherRep, call)).toBe('404 not_found');
    } else {
      const reply = await home.otherRep.send(call.method, call.path, call.body);
      expect(reply.status).toBeLessThan(300);
      for (const hidden of [...homeIds(false), SECRET, home.rep.email, '987654']) {
        expect(JSON.stringify(reply.body)).not.toContain(hidden);
      }
    }
  });

  // Without this, a refusal above could be down to a malformed call.
  test('serves the same call to whoever may make it', async () => {
    const world = route.method === 'GET' ? home : await createWorld(server);
    if (name === 'DELETE /customers/:id') world.records.customers = await world.createCustomer();
    const { method, path, body } = world.callTo(route);
    const caller = path.startsWith('/alerts') ? world.rep : world.manager;
    const reply = await caller.send(method, path, body);
    expect(reply.status).toBe(route.status ?? 200);
    expect(reply.body.results?.[0].status ?? 200).toBeLessThan(300);
  });

  const namesNoRecord = ['POST /customers', 'POST /campaigns'].includes(name);
  if (!isCommand(route) || namesNoRecord) return;

  test('answers outsiders the same inside a batch', async () => {
    for (const outsider of [abroad.manager, home.otherRep]) {
      const call = home.callTo(route);
      const body = { calls: [{ ...call, key: randomUUID() }] };
      const inBatch = await tryAtHome(outsider, { method: 'POST', path: '/batch', body });
      expect(inBatch).toBe(await tryAtHome(outsider, call));
    }
  });
});

const writes = ROUTES.filter((route) => isCommand(route) && route.method !== 'DELETE');

const ID_FIELDS = {
  customerId: 'customers',
  contactId: 'contacts',
  visitId: 'visits',
  issueId: 'issues',
  campaignId: 'campaigns',
  repId: 'members',
  assigneeId: 'members',
  assignedRepId: 'members',
  imageId: 'files',
  photoIds: 'files',
} as const;

describe.each(named(writes))('%s', (_, route) => {
  const declared = Object.keys(route.body!.fields);
  const idFields = declared.filter((name) => /Ids?$/.test(name)) as (keyof typeof ID_FIELDS)[];

  test.each(idFields)('reaches no other dealership through %s', async (field) => {
    const { id } = home.records[ID_FIELDS[field]];
    const call = abroad.callTo(route);
    const body = { ...call.body, [field]: field.endsWith('s') ? [id] : id };
    const answer = await tryAtHome(abroad.manager, { ...call, body });
    if (ID_FIELDS[field] !== 'files') return expect(answer).toMatch(/^(404|422) /);
    // A file may be named before its upload, so the id is accepted and stands for nothing.
    expect(await abroad.manager.refusal('GET', `/files/${id}`)).toBe('404 not_found');
  });

  test('takes no field that the server owns, and replays to no one else', async () => {
    const world = await createWorld(server);
    const { method, path, body } = world.callTo(route);
    const caller = path.startsWith('/alerts') ? world.rep : world.manager;
    const key = randomUUID();
    const honest = await caller.send(method, path, body, key);
    const forged = Object.fromEntries(
      Object.entries(honest.body)
        .filter(([name]) => !declared.includes(name))
        .map(([name, value]) => {
          if (typeof value === 'boolean') return [name, !value];
          return [name, typeof value === 'number' ? 9999 : home.dealership.id];
        }),
    );
    const stored = await caller.send(method, path, { ...world.callTo(route).body, ...forged });
    expect(stored.status).toBe(honest.status);
    expect(forged).toHaveProperty('dealershipId');
    for (const [name, value] of Object.entries(forged)) {
      expect(stored.body[name], name).not.toEqual(value);
    }

    const replay = await abroad.manager.send(method, path, body, key);
    expect(JSON.stringify(replay.body)).not.toContain(honest.body.id);
  });
});
