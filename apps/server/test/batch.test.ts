import { randomUUID } from 'node:crypto';
import { LIMITS } from '@crm/domain';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createTeam,
  dayFromNow,
  daysFromNow,
  serverForFile,
  signUp,
  type Account,
  type Team,
} from './harness';

const server = serverForFile({ log: false });
let team: Team;
beforeEach(async () => void (team = await createTeam(server)));

const call = (method: string, path: string, body?: unknown) => ({
  key: randomUUID(),
  method,
  path,
  body,
});
const newTask = (title = 'Send quote') => ({ title, dueDate: dayFromNow(1) });
const batch = async (account: Account, ...calls: object[]) =>
  (await account.post('/batch', { calls })).results;
const statuses = (results: { status: number }[]) => results.map(({ status }) => status);

describe('an Idempotency-Key', () => {
  test('makes a repeat succeed and change nothing', async () => {
    const first = await team.rep.send('POST', '/tasks', newTask(), 'k');
    const { cursor } = await team.rep.get('/sync');
    const repeat = await team.rep.send(
      'POST',
      '/tasks',
      { dueDate: dayFromNow(1), title: 'Send quote' },
      'k',
    );
    expect([repeat.status, repeat.body]).toEqual([201, first.body]);
    expect((await team.rep.get(`/sync?cursor=${cursor}`)).cursor).toBe(cursor);
  });

  test('lets one of several racing duplicates take effect', async () => {
    const visit = await team.addVisit(await team.createCustomer());
    const race = (send: () => Promise<unknown>) => Promise.all(Array.from({ length: 6 }, send));
    const tasks = await race(() => team.rep.post('/tasks', newTask(), 'task'));
    const checkIns = await race(() =>
      team.rep.patch(`/visits/${visit.id}`, { status: 'in_progress' }, 'in'),
    );
    const [stored, ...others] = await team.rep.list('/tasks');
    expect(others).toEqual([]);
    expect(tasks).toEqual(Array(6).fill(stored));
    expect(checkIns).toMatchObject(Array(6).fill({ status: 'in_progress', version: 2 }));
  });

  test('is refused with another body or path', async () => {
    const task = await team.rep.post('/tasks', newTask(), 'k');
    expect(await team.rep.refusal('POST', '/tasks', newTask('Other'), 'k')).toBe('409 key_reused');
    expect(await team.rep.refusal('DELETE', `/tasks/${task.id}`, undefined, 'k')).toBe(
      '409 key_reused',
    );
  });

  test('belongs to one user', async () => {
    const mine = await team.rep.post('/tasks', newTask(), 'k');
    expect((await team.otherRep.post('/tasks', newTask(), 'k')).id).not.toBe(mine.id);
  });

  test('is not used up by a refusal', async () => {
    const customer = await team.createCustomer({ assignedRepId: null });
    const contact = { customerId: customer.id, name: 'Lee', phone: '555-0142' };
    expect(await team.rep.refusal('POST', '/contacts', contact, 'k')).toBe('404 not_found');
    await team.manager.patch(`/customers/${customer.id}`, { assignedRepId: team.rep.id });
    expect(await team.rep.post('/contacts', contact, 'k')).toMatchObject(contact);
  });

  test('shows on a repeat only what the caller may still see', async () => {
    const path = `/customers/${(await team.createCustomer()).id}`;
    const { id } = await team.rep.patch(path, { phone: '555-0001' }, 'k');
    await team.manager.patch(path, { phone: '555-0002' });
    expect((await team.rep.patch(path, { phone: '555-0001' }, 'k')).phone).toBe('555-0002');
    await team.manager.patch(path, { assignedRepId: team.otherRep.id });
    expect(await team.rep.patch(path, { phone: '555-0001' }, 'k')).toEqual({ id });
  });

  test('repeats a delete', async () => {
    const path = `/tasks/${(await team.addTask()).id}`;
    await team.rep.delete(path, undefined, 'k');
    expect((await team.rep.send('DELETE', path, undefined, 'k')).status).toBe(204);
    expect(await team.rep.refusal('DELETE', path)).toBe('404 not_found');
  });

  test('works on the writes that are not to records', async () => {
    const twice = async (send: () => Promise<any>) => {
      const first = await send();
      expect(await send()).toEqual(first);
      return first;
    };
    const [founder, joiner] = [await signUp(server), await signUp(server)];
    await twice(() => founder.post('/dealerships', { name: 'Hill Parts' }, 'a'));
    await twice(() => founder.patch('/dealership', { name: 'Hilltop Parts' }, 'b'));
    const { code } = await twice(() => founder.post('/invites', {}, 'c'));
    const { member } = await twice(() => joiner.post('/invites/redeem', { code }, 'd'));
    await twice(() => founder.post(`/members/${member.id}/reset-code`, undefined, 'e'));
    const change = { currentPassword: joiner.password, newPassword: 'another long one' };
    await twice(() => joiner.post('/auth/change-password', change, 'f'));
  });
});

describe('a batch', () => {
  test('runs a chain in order, and answers with every record that each call changed', async () => {
    const [customerId, visitId, nextId] = [randomUUID(), randomUUID(), randomUUID()];
    const visit = `/visits/${visitId}`;
    const next = { id: nextId, scheduledAt: daysFromNow(7) };
    const results = await batch(
      team.rep,
      call('POST', '/customers', {
        id: customerId,
        name: 'New shop',
        type: 'mechanical',
        accountNo: 'N1',
      }),
      call('POST', '/visits', { id: visitId, customerId, scheduledAt: daysFromNow(0) }),
      call('PATCH', visit, { status: 'in_progress' }),
      call('PATCH', visit, { notes: 'Owner was out' }),
      call('PATCH', visit, { status: 'completed', outcome: 'rescheduled', next }),
      call('DELETE', `/visits/${nextId}`),
    );
    expect(statuses(results)).toEqual([201, 201, 200, 200, 200, 204]);
    expect(results[4].body).toEqual(await team.rep.get(visit));
    expect(results[4].changes.records.visits).toHaveLength(2);
    expect(results[4].changes.records.customers).toEqual([
      await team.rep.get(`/customers/${customerId}`),
    ]);
    expect(results[5].changes).toEqual({ records: {}, removed: { visits: [nextId] } });
  });

  test('stops after a refusal and keeps what came before', async () => {
    const results = await batch(
      team.rep,
      call('POST', '/tasks', newTask('Kept')),
      call('POST', '/tasks', newTask('')),
      call('POST', '/tasks', newTask('Never tried')),
    );
    expect(statuses(results)).toEqual([201, 422]);
    expect(results[1].body.fields).toEqual({ title: 'Title is required' });
    expect(await team.rep.list('/tasks')).toMatchObject([{ title: 'Kept' }]);
  });

  test('stops after a failure of the server, having undone that call', async () => {
    const calls = [
      call('POST', '/tasks', newTask('Kept')),
      call('POST', '/tasks', { ...newTask('With an alert'), assigneeId: team.rep.id }),
      call('POST', '/tasks', newTask('Last')),
    ];
    await sql`alter table alerts rename to broken`.execute(server.db);
    const results = await batch(team.manager, ...calls);
    await sql`alter table broken rename to alerts`.execute(server.db);
    expect(results).toMatchObject([
      { status: 201 },
      { status: 500, body: { code: 'server_error' } },
    ]);
    expect(await team.manager.list('/tasks')).toHaveLength(1);

    expect(statuses(await batch(team.manager, ...calls))).toEqual([201, 201, 201]);
    expect(await team.manager.list('/tasks')).toHaveLength(3);
  });

  test('shares its keys with the plain routes', async () => {
    const [first, second] = [call('POST', '/tasks', newTask()), call('POST', '/tasks', newTask())];
    const alone = await team.rep.post(first.path, first.body, first.key);
    const results = await batch(team.rep, first, second);
    expect(results[0].changes.records).toEqual({ tasks: [alone] });
    expect(await team.rep.post(second.path, second.body, second.key)).toEqual(results[1].body);
    expect(await team.rep.list('/tasks')).toHaveLength(2);
  });

  test('says that a record left the caller’s sight, and never names one that was never in it', async () => {
    const [{ body, changes }] = await batch(
      team.rep,
      call('POST', '/tasks', { ...newTask(), assigneeId: team.manager.id }),
    );
    expect(changes).toEqual({ records: {}, removed: { tasks: [body.id] } });
    expect(await team.manager.list('/alerts')).toHaveLength(1);
  });

  test('judges each call by the caller’s role at that moment', async () => {
    const second = await team.addMember('Jo Park', 'manager');
    const results = await batch(
      second,
      call('PATCH', `/members/${second.id}`, { role: 'rep' }),
      call('PATCH', `/members/${team.rep.id}`, { active: false }),
    );
    expect(statuses(results)).toEqual([200, 403]);
  });

  test.each([
    [call('POST', '/invites', {}), 404],
    [call('PATCH', '/tasks/7', {}), 404],
    [call('POST', '/tasks', 'text'), 400],
    [call('POST', '/tasks', null), 400],
    [{ ...call('POST', '/tasks', {}), constructor: 1 }, 422],
  ])('refuses the single call %j', async (bad, status) => {
    expect(statuses(await batch(team.manager, bad))).toEqual([status]);
  });

  test('is refused whole if malformed or too long', async () => {
    const tooMany = Array.from({ length: LIMITS.batchCalls + 1 }, () =>
      call('POST', '/tasks', newTask()),
    );
    for (const calls of [undefined, 'all', [null], [{ method: 'POST', path: '/tasks' }], tooMany]) {
      expect(await team.rep.refusal('POST', '/batch', { calls })).toBe('422 invalid');
    }
    expect(await team.rep.list('/tasks')).toEqual([]);
  });
});
