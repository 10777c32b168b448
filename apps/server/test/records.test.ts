import { beforeEach, describe, expect, test } from 'vitest';
import { createTeam, dayFromNow, daysFromNow, idsOf, serverForFile, type Team } from './harness';

const server = serverForFile();
let team: Team;
let customer: any;

beforeEach(async () => {
  team = await createTeam(server);
  customer = await team.createCustomer({ accountNo: 'Ab-012' });
});

describe('customers', () => {
  const shop = (accountNo: string) => ({ name: 'Shop', type: 'mechanical', accountNo });

  test('have account numbers that are unique without regard to case, also in a race', async () => {
    expect(await team.rep.refusal('POST', '/customers', shop(' aB-012 '))).toBe(
      '409 account_no_taken',
    );
    const replies = await Promise.all(
      [1, 2, 3].map(() => team.rep.send('POST', '/customers', shop('Ab-12'))),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  test('are edited by their rep, but reassigned, archived and deleted by a manager', async () => {
    const path = `/customers/${customer.id}`;
    expect(await team.rep.patch(path, { lat: 1.5, lng: 2.5 })).toMatchObject({
      lat: 1.5,
      pinMovedBy: team.rep.id,
    });
    expect(await team.rep.refusal('PATCH', path, { assignedRepId: team.otherRep.id })).toBe(
      '403 forbidden',
    );
    expect(await team.rep.refusal('PATCH', path, { archived: true })).toBe('403 forbidden');
    expect(await team.rep.refusal('DELETE', path)).toBe('403 forbidden');
    await team.addVisit(customer);
    expect(await team.manager.refusal('DELETE', path)).toBe('409 customer_has_history');
    await team.manager.patch(path, { archived: true });
    expect(await team.rep.list('/customers?archived=true')).toMatchObject([{ archived: true }]);
    expect(await team.rep.list('/customers?archived=false')).toEqual([]);
  });
});

test('an issue moves through its states, and alerts its assignee', async () => {
  const path = `/issues/${(await team.addIssue(customer, { assigneeId: team.rep.id })).id}`;
  const [alert] = await team.rep.list('/alerts?announced=false');
  expect(alert).toMatchObject({ about: 'issues', assignedBy: team.manager.id });
  await team.rep.patch(`/alerts/${alert.id}`, { announced: true });
  expect(await team.rep.list('/alerts?announced=false')).toEqual([]);

  expect(await team.rep.refusal('PATCH', path, { status: 'closed' })).toBe('409 wrong_status');
  await team.rep.patch(path, { status: 'in_progress' });
  await team.rep.patch(path, { status: 'resolved' });
  expect((await team.rep.get(path)).resolvedAt).toEqual(expect.any(String));
  await team.rep.patch(path, { status: 'open' });
  expect(await team.rep.get(path)).toMatchObject({ status: 'open', resolvedAt: null });
});

describe('a task', () => {
  test('is not due in the past, judged by the day on which it was written', async () => {
    const task = { title: 'Call back', dueDate: dayFromNow(-2) };
    expect(await team.rep.refusal('POST', '/tasks', task)).toBe('422 invalid');
    const { id } = await team.rep.post('/tasks', { ...task, createdOn: task.dueDate });
    const done = await team.rep.patch(`/tasks/${id}`, { status: 'done' });
    expect(await team.rep.list('/tasks?status=done')).toEqual([
      { ...done, doneAt: expect.any(String) },
    ]);
  });

  test('is judged by the dealership’s day where the phone gives none', async () => {
    const dueDate = new Date(Date.now() - 10 * 3_600_000).toISOString().slice(0, 10);
    const statusIn = async (timeZone: string) => {
      await team.manager.patch('/dealership', { timeZone });
      return (await team.rep.send('POST', '/tasks', { title: 'Call', dueDate })).status;
    };
    expect([await statusIn('Etc/GMT+11'), await statusIn('Etc/GMT-14')]).toEqual([201, 422]);
  });
});

test('a campaign’s sends outlive a contact, and go with the campaign', async () => {
  const [campaign, contact] = [await team.addCampaign(), await team.addContact(customer)];
  await team.rep.post('/campaign-sends', { campaignId: campaign.id, contactId: contact.id });
  expect(await team.rep.refusal('PATCH', `/campaigns/${campaign.id}`, { title: 'Mine' })).toBe(
    '403 forbidden',
  );
  await team.rep.delete(`/contacts/${contact.id}`);
  expect(await team.manager.list('/campaign-sends')).toMatchObject([{ contactId: null }]);
  await team.manager.delete(`/campaigns/${campaign.id}`);
  expect(await team.manager.list('/campaign-sends')).toEqual([]);
});

describe('a list', () => {
  async function inPages(path: string) {
    const items = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const page = await team.rep.get(`${path}&limit=2&cursor=${cursor}`);
      items.push(...page.items);
      cursor = page.next;
    }
    return items;
  }

  test('pages through rows that sort alike, in either direction', async () => {
    const times = [1, 2].map(daysFromNow);
    const visits = [];
    for (const at of [0, 1, 0, 1, 0])
      visits.push(await team.addVisit(customer, { scheduledAt: times[at], notes: 'N' }));
    const rising = await inPages('/visits?order=asc');
    expect(idsOf(rising)).toEqual(idsOf(visits));
    expect(rising.map((visit) => visit.scheduledAt)).toEqual(
      [0, 0, 0, 1, 1].map((at) => times[at]),
    );
    const falling = rising.toReversed().map(({ id }) => ({ id }));
    expect(await inPages('/visits?order=desc')).toMatchObject(falling);
    expect(await inPages(`/customers/${customer.id}/notes?`)).toMatchObject(falling);
  });

  test('takes visits from one instant up to, but without, another', async () => {
    const visits = [];
    for (const day of [1, 2, 3])
      visits.push(await team.addVisit(customer, { scheduledAt: `2027-03-0${day}T09:00:00Z` }));
    expect(
      await team.rep.list('/visits?from=2027-03-02T03:00:00-06:00&to=2027-03-03T09:00:00Z'),
    ).toEqual([visits[1]]);
  });

  test.each([
    'limit=0',
    'limit=501',
    'limit=x',
    'cursor=x',
    'repId=%00',
    'status=lost',
    'from=today',
    'status=planned&status=completed',
  ])('refuses ?%s and names it', async (query) => {
    const { status, body } = await team.rep.send('GET', `/visits?${query}`);
    expect([status, Object.keys(body.fields)]).toEqual([422, [query.split('=')[0]]]);
  });
});
