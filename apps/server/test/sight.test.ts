import { randomUUID } from 'node:crypto';
import { answerLater, canSee, COLLECTION_PATHS, COLLECTIONS, type Collection } from '@crm/domain';
import { beforeAll, expect, test } from 'vitest';
import { answerRead } from '../src/records/queries';
import { createTeam, dayFromNow, daysFromNow, idsOf, serverForFile, type Team } from './harness';

const server = serverForFile();
let team: Team;
let rival: Team;
let customer: any;

const stored = (collection: Collection, where = {}) =>
  answerRead(server.db, team.dealership.id, { collection, where });

beforeAll(async () => {
  [team, rival] = await Promise.all([createTeam(server), createTeam(server)]);
  const campaign = await team.addCampaign();
  for (const owner of [team.otherRep, team.manager, team.rep]) {
    customer = await team.createCustomer({ assignedRepId: owner.id });
    const contact = await team.addContact(customer);
    await team.addVisit(customer, { notes: `By ${owner.displayName}` });
    await team.manager.delete(
      `/visits/${(await team.addVisit(customer, { notes: 'Deleted' })).id}`,
    );
    await team.addTask({ assigneeId: owner.id });
    await owner.post('/campaign-sends', { campaignId: campaign.id, contactId: contact.id });
    for (const assigneeId of [owner.id, team.manager.id]) {
      const issue = await team.addIssue(customer, { assigneeId });
      await owner.post('/issue-comments', { issueId: issue.id, text: 'Seen' });
    }
    const sale = {
      customerId: customer.id,
      month: '2026-12',
      amountCents: 123_456,
      importedAt: daysFromNow(0),
    };
    await server.db
      .insertInto('sales')
      .values({ id: randomUUID(), dealershipId: team.dealership.id, version: 1, seq: 0, ...sale })
      .execute();
  }
  await team.manager.patch(`/customers/${customer.id}`, { assignedRepId: team.otherRep.id });
});

test.each(COLLECTIONS)(
  '%s are listed and read exactly as the domain’s rule says',
  async (collection) => {
    const path = COLLECTION_PATHS[collection];
    const records = await stored(collection);
    expect(records.length).toBeGreaterThan(0);

    for (const account of [team.manager, team.rep, team.otherRep]) {
      const { member } = await account.get('/me');
      const visible = [];
      for (const record of records) {
        const seen = await answerLater(canSee(member, collection, record), (read) =>
          stored(read.collection, read.where),
        );
        expect((await account.send('GET', `${path}/${record.id}`)).status).toBe(seen ? 200 : 404);
        if (seen) visible.push(record);
      }
      expect(idsOf(await account.list(path))).toEqual(idsOf(visible));
    }
  },
);

test.each(COLLECTIONS)(
  'another dealership’s manager can neither read nor write %s',
  async (collection) => {
    const path = COLLECTION_PATHS[collection];
    const [record] = await stored(collection);
    const change = {
      name: 'X',
      notes: 'X',
      title: 'X',
      priority: 'low',
      displayName: 'X',
      announced: true,
    };
    expect(idsOf(await rival.manager.list(path))).not.toContain(record!.id);
    expect(await rival.manager.refusal('GET', `${path}/${record!.id}`)).toBe('404 not_found');
    expect(await rival.manager.refusal('PATCH', `${path}/${record!.id}`, change)).toBe(
      '404 not_found',
    );
    expect(await rival.manager.refusal('DELETE', `${path}/${record!.id}`)).toBe('404 not_found');
  },
);

test('ids inside a body reach no further than ids in a path', async () => {
  const visit = { customerId: customer.id, scheduledAt: daysFromNow(1) };
  expect(await team.rep.refusal('POST', '/visits', visit)).toBe('404 not_found');
  expect(await rival.manager.refusal('POST', '/visits', visit)).toBe('404 not_found');
  const task = { title: 'Spy', dueDate: dayFromNow(1), assigneeId: team.rep.id };
  expect(await rival.manager.refusal('POST', '/tasks', task)).toBe('422 invalid');
});

test('an id or account number in use elsewhere tells another dealership nothing', async () => {
  const { id, accountNo } = customer;
  expect((await rival.createCustomer({ id, accountNo, name: 'Twin' })).id).toBe(id);
  expect((await team.manager.get(`/customers/${id}`)).name).toBe(customer.name);
});

test('a filter narrows what a rep sees, and never widens it', async () => {
  expect(await team.rep.list(`/visits?repId=${team.otherRep.id}`)).toEqual([]);
  expect(await team.rep.list(`/sales?customerId=${customer.id}`)).toEqual([]);
  expect(await team.otherRep.list(`/sales?customerId=${customer.id}`)).toMatchObject([
    { amount: 1234.56 },
  ]);
});

test('note history goes with the customer, without locations; the visit stays with its rep', async () => {
  const [visit] = await team.rep.list('/visits');
  expect(visit.customerName).toBe(customer.name);
  expect(await team.rep.refusal('GET', `/customers/${customer.id}/notes`)).toBe('404 not_found');
  expect(await team.otherRep.list(`/customers/${customer.id}/notes`)).toEqual([
    {
      id: visit.id,
      customerId: customer.id,
      authorId: team.rep.id,
      text: 'By Riley Stone',
      at: visit.scheduledAt,
      outcome: null,
    },
  ]);
});
