import { setTimeout } from 'node:timers/promises';
import { SYNCED_COLLECTIONS } from '@crm/domain';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { raiseCounter } from '../src/records/ledger';
import { renewEpoch } from '../src/sync/epoch';
import {
  createTeam,
  dayFromNow,
  daysFromNow,
  idsOf,
  ON_POSTGRES,
  serverForFile,
  type Account,
  type Team,
} from './harness';
import { downloaded, replicaOf, type Replica } from './replica';

const server = serverForFile();
let team: Team;
beforeEach(async () => void (team = await createTeam(server)));

async function shopWithEverything() {
  const customer = await team.createCustomer();
  const contact = await team.addContact(customer);
  const visit = await team.addVisit(customer, { notes: 'Ask about the bumper' });
  const issue = await team.addIssue(customer);
  const comment = await team.manager.post('/issue-comments', { issueId: issue.id, text: 'On it' });
  const task = await team.addTask({ customerId: customer.id });
  return { customer, contact, visit, issue, comment, task };
}

/** A pull's own time is recorded outside the feed. */
function contentOf(replica: Replica) {
  return SYNCED_COLLECTIONS.map((name) =>
    replica.ids(name).map((id) => ({ ...replica.record(name, id), lastSyncAt: null })),
  );
}

async function expectCaughtUp(replica: Replica, account: Account) {
  await replica.pull();
  expect(contentOf(replica)).toEqual(contentOf(await downloaded(account)));
}

describe('a fresh download', () => {
  test('holds what the member may see, as the REST calls give it', async () => {
    const { customer, contact, visit, issue, comment, task } = await shopWithEverything();
    const page = await team.rep.get('/sync');
    expect(page).toMatchObject({
      reset: true,
      more: false,
      removed: {},
      dealership: team.dealership,
    });
    expect(page.records).toMatchObject({
      customers: [customer],
      contacts: [contact],
      issues: [issue],
      issueComments: [comment],
      tasks: [task],
      alerts: [{ recordId: task.id }],
      recentNotes: [{ id: customer.id, notes: [{ text: 'Ask about the bumper' }] }],
    });
    expect(page.records.visits).toEqual([visit]);
    expect(Object.keys((await team.otherRep.get('/sync')).records)).toEqual(['members']);
  });

  test('leaves old history on the server', async () => {
    const { rep, manager } = team;
    const customer = await team.createCustomer();
    const longAgo = daysFromNow(-20);
    await team.addVisit(customer, { scheduledAt: longAgo });
    const recent = await team.addVisit(customer, { scheduledAt: daysFromNow(-13) });
    const leftOpen = await team.addVisit(customer, { scheduledAt: longAgo });
    await rep.patch(`/visits/${leftOpen.id}`, { status: 'in_progress', checkInAt: longAgo });
    await rep.patch(`/tasks/${(await team.addTask()).id}`, { status: 'done', at: longAgo });
    await team.addCampaign({ startDate: dayFromNow(-40), endDate: dayFromNow(-20) });
    const stillOpen = await team.addIssue(customer, { at: longAgo });
    const resolved = await team.addIssue(customer);
    const comment = await rep.post('/issue-comments', { issueId: resolved.id, text: 'Credited' });
    await manager.patch(`/issues/${resolved.id}`, { status: 'in_progress' });
    await manager.patch(`/issues/${resolved.id}`, { status: 'resolved', at: longAgo });

    const phone = await downloaded(rep);
    expect(phone.ids('visits')).toEqual(idsOf([recent, leftOpen]));
    expect(phone.ids('issues')).toEqual([stillOpen.id]);
    expect(['tasks', 'campaigns', 'issueComments'].flatMap(phone.ids)).toEqual([]);

    await manager.patch(`/issues/${resolved.id}`, { status: 'open' });
    await phone.pull();
    expect(phone.ids('issueComments')).toEqual([comment.id]);
  });

  test('misses nothing that is changed between its pages', async () => {
    const customers = await Promise.all([1, 2, 3, 4, 5].map(() => team.createCustomer()));
    const phone = replicaOf(team.rep, 2);
    const resets = [];
    for (let turn = 0, more = true; more; turn++) {
      const page = await phone.pullPage();
      resets.push(page.reset);
      more = page.more;
      await team.manager.patch(`/customers/${customers[turn % 5].id}`, { phone: `555-${turn}` });
    }
    expect(resets.lastIndexOf(true)).toBe(0);
    expect(phone.ids('customers')).toEqual(idsOf(customers));
    await expectCaughtUp(phone, team.rep);
  });
});

describe('a later pull', () => {
  test('with no change is tiny, and other phones’ pulls are no change', async () => {
    await shopWithEverything();
    const { cursor } = await team.rep.get('/sync');
    await team.manager.get('/sync');
    const page = await team.rep.get(`/sync?cursor=${cursor}`);
    expect(page).toEqual({ cursor, more: false, reset: false, records: {}, removed: {} });
    expect(JSON.stringify(page).length).toBeLessThan(200);
  });

  test('brings only what changed', async () => {
    const { contact } = await shopWithEverything();
    const phone = await downloaded(team.rep);
    const changed = await team.manager.patch(`/contacts/${contact.id}`, { role: 'Owner' });
    expect((await phone.pullPage()).records).toEqual({ contacts: [changed] });
  });

  test('brings a change to the dealership', async () => {
    const phone = await downloaded(team.rep);
    await team.manager.patch('/dealership', { currency: 'cad' });
    expect((await phone.pullPage()).dealership).toMatchObject({ currency: 'CAD', version: 2 });
  });

  test('names a deletion to those who saw the record, and to no one else', async () => {
    const { contact, visit, task } = await shopWithEverything();
    const campaign = await team.addCampaign();
    const phones = await Promise.all(
      [team.rep, team.manager, team.otherRep].map((it) => downloaded(it)),
    );
    const paths = [
      `/contacts/${contact.id}`,
      `/visits/${visit.id}`,
      `/tasks/${task.id}`,
      `/campaigns/${campaign.id}`,
    ];
    for (const path of paths) await team.manager.delete(path);

    const campaigns = [campaign.id];
    const all = { contacts: [contact.id], visits: [visit.id], tasks: [task.id], campaigns };
    const pages = await Promise.all(phones.map((phone) => phone.pullPage()));
    expect(pages.map((page) => page.removed)).toEqual([all, all, { campaigns }]);
  });

  test('removes a deleted customer with its contacts', async () => {
    const customer = await team.createCustomer();
    await team.addContact(customer);
    await team.manager.delete(`/visits/${(await team.addVisit(customer)).id}`);
    const phone = await downloaded(team.rep);
    await team.manager.delete(`/customers/${customer.id}`);
    await phone.pull();
    expect(['customers', 'contacts', 'recentNotes'].flatMap(phone.ids)).toEqual([]);
  });

  test('carries a new customer name into its visits, issues and tasks', async () => {
    const { customer, visit } = await shopWithEverything();
    const phone = await downloaded(team.rep);
    await team.manager.patch(`/customers/${customer.id}`, { name: 'Pier Auto Body' });
    await expectCaughtUp(phone, team.rep);
    expect(phone.record('visits', visit.id).customerName).toBe('Pier Auto Body');
  });

  test('keeps each customer’s last three notes current, whoever wrote them', async () => {
    const customer = await team.createCustomer();
    const phone = await downloaded(team.rep);
    const visits = [];
    for (const [index, notes] of ['first', 'second', 'third', 'fourth', ' \n', ''].entries()) {
      const scheduledAt = daysFromNow(index - 100);
      visits.push(await team.addVisit(customer, { repId: team.manager.id, scheduledAt, notes }));
    }
    const pulledNotes = async () => {
      await phone.pull();
      return phone.record('recentNotes', customer.id).notes.map((note: any) => note.text);
    };
    expect(await pulledNotes()).toEqual(['fourth', 'third', 'second']);
    await team.manager.patch(`/visits/${visits[2].id}`, { notes: '' });
    expect(await pulledNotes()).toEqual(['fourth', 'second', 'first']);
    expect(phone.ids('visits')).toEqual([]);
  });

  test('is recorded as the member’s last sync, at most every few minutes', async () => {
    const lastSync = async () => (await team.manager.get(`/members/${team.rep.id}`)).lastSyncAt;
    expect(await lastSync()).toBeNull();
    await team.rep.get('/sync');
    const first = await lastSync();
    await team.rep.get('/sync');
    expect(await lastSync()).toBe(first);
    await server.later(600_000, () => team.rep.get('/sync'));
    expect((await lastSync()) > first).toBe(true);
  });
});

describe.each([1000, 1])('reassignment, in pages of %i', (limit) => {
  test('moves the customer and what is seen through it, but not the old rep’s own work', async () => {
    const { customer, contact, visit, issue, comment, task } = await shopWithEverything();
    const ownIssue = await team.addIssue(customer, { assigneeId: team.rep.id });
    const [from, to, office] = await Promise.all([
      downloaded(team.rep, limit),
      downloaded(team.otherRep, limit),
      downloaded(team.manager),
    ]);
    await team.manager.patch(`/customers/${customer.id}`, { assignedRepId: team.otherRep.id });

    await expectCaughtUp(from, team.rep);
    expect(['customers', 'contacts', 'issueComments', 'recentNotes'].flatMap(from.ids)).toEqual([]);
    expect(['visits', 'issues', 'tasks'].flatMap(from.ids)).toEqual([
      visit.id,
      ownIssue.id,
      task.id,
    ]);
    await expectCaughtUp(to, team.otherRep);
    expect(['contacts', 'issueComments', 'visits'].flatMap(to.ids)).toEqual([
      contact.id,
      comment.id,
    ]);
    expect(to.ids('issues')).toEqual(idsOf([issue, ownIssue]));
    expect(to.record('recentNotes', customer.id).notes).toHaveLength(1);
    expect((await office.pullPage()).removed).toEqual({});
  });

  test('takes open items along when asked, and comes back whole', async () => {
    const { customer, contact, visit } = await shopWithEverything();
    const ownIssue = await team.addIssue(customer, { assigneeId: team.rep.id });
    await team.rep.post('/issue-comments', { issueId: ownIssue.id, text: 'Called them' });
    const [phone, asleep] = [await downloaded(team.rep, limit), await downloaded(team.rep, limit)];
    const giveTo = ({ id }: Account) =>
      team.manager.patch(`/customers/${customer.id}`, { assignedRepId: id, moveOpenItems: true });

    await giveTo(team.otherRep);
    await expectCaughtUp(phone, team.rep);
    expect(['visits', 'issues', 'issueComments', 'tasks'].flatMap(phone.ids)).toEqual([]);
    await giveTo(team.rep);
    for (const replica of [phone, asleep]) {
      await expectCaughtUp(replica, team.rep);
      expect(['contacts', 'visits'].flatMap(replica.ids)).toEqual([contact.id, visit.id]);
    }
  });
});

describe('a cursor that no longer holds gives a fresh download', () => {
  const resets = async (account: Account, cursor: string) =>
    (await account.get(`/sync?cursor=${cursor}`)).reset;

  test('after a role change', async () => {
    const customer = await team.createCustomer();
    const phone = await downloaded(team.otherRep);
    await team.manager.patch(`/members/${team.otherRep.id}`, { role: 'manager' });
    expect((await phone.pullPage()).reset).toBe(true);
    expect(phone.ids('customers')).toEqual([customer.id]);
  });

  test('after a new epoch', async () => {
    const { cursor } = await team.rep.get('/sync');
    expect(await resets(team.rep, cursor)).toBe(false);
    await renewEpoch(server.db);
    expect(await resets(team.rep, cursor)).toBe(true);
  });

  test('when it is ahead of the server', async () => {
    const { cursor } = await team.rep.get('/sync');
    await sql`update dealerships set seq = seq - 1 where id = ${team.dealership.id}`.execute(
      server.db,
    );
    expect(await resets(team.rep, cursor)).toBe(true);
  });

  test('when it is another member’s, or nonsense', async () => {
    expect(await resets(team.otherRep, (await team.rep.get('/sync')).cursor)).toBe(true);
    expect(await resets(team.rep, 'nonsense')).toBe(true);
  });
});

// SQLite has one connection, so nothing can overtake a transaction there.
test.runIf(ON_POSTGRES)('a slow transaction is not skipped by a later, faster one', async () => {
  const [slow, fast] = [await team.createCustomer(), await team.createCustomer()];
  const phone = await downloaded(team.rep);
  let overtaking: Promise<unknown> | undefined;

  await server.db.transaction().execute(async (trx) => {
    const { seq } = await raiseCounter(trx, team.dealership.id);
    await trx
      .updateTable('customers')
      .set({ name: 'Slow', seq })
      .where('id', '=', slow.id)
      .execute();
    overtaking = team.manager.patch(`/customers/${fast.id}`, { name: 'Fast' });
    const waiting = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    while ((await waiting.execute(server.db)).rows.length === 0) await setTimeout(10);
    expect((await phone.pullPage()).records).toEqual({});
  });
  await overtaking;

  await phone.pull();
  expect([slow, fast].map(({ id }) => phone.record('customers', id).name)).toEqual([
    'Slow',
    'Fast',
  ]);
});
