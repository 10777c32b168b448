import { commands } from '@crm/domain';
import { expect, test } from 'vitest';
import { renewEpoch } from '../../../server/src/sync/epoch';
import { DAY_MS, idsOf, serverForFile } from '../../../server/test/harness';
import { answering, faults, pagesOf, signedInApp, type Fault } from './support';
import { repAtWork, titlesOf } from './support/scene';

const server = serverForFile();

test('a pull with no changes is one small request, and redraws nothing', async () => {
  const { app, link } = await repAtWork(server);
  let reply = '';
  link.disturb('/sync', async (request, deliver) => {
    const answer = await deliver(request);
    reply = answer.text;
    return answer;
  });
  const { shown } = app.state.records;
  await app.account.sync.now();
  expect(link.requests).toHaveLength(1);
  expect(JSON.parse(reply)).toMatchObject({ records: {}, removed: {}, reset: false });
  expect(reply.length).toBeLessThan(500);
  expect(app.state.records.shown).toBe(shown);
});

test('changes and removals come in pages, and a restart goes on from where the phone was', async () => {
  const { app, link, manager, addTask, visit } = await repAtWork(server);
  for (const title of ['A', 'B', 'C', 'D', 'E']) await addTask({ title });
  await manager.delete(`/visits/${visit.id}`);
  link.disturb('/sync', pagesOf(2), Infinity);
  await app.account.sync.now();
  expect(link.requests.length).toBeGreaterThan(3);

  link.requests.length = 0;
  const reopened = await app.relaunch();
  expect(link.requests.map(({ query }) => query)).toEqual([expect.stringContaining('cursor=')]);
  expect(titlesOf(reopened.allShown('tasks'))).toEqual(['A', 'B', 'C', 'D', 'E']);
  expect(reopened.allShown('visits')).toEqual([]);
});

test('a pull never wipes out pending edits, even of a record that it removes', async () => {
  const { app, phone, link, work, manager, customer, visit } = await repAtWork(server);
  link.disturb('/batch', answering(500), Infinity);
  await app.account.submit(commands.editCustomer, customer.id, { phone: '555-0199' });
  await work.checkIn(visit.id);
  await work.typeNotes(visit.id, 'Spoke to Lee.');
  await manager.patch(`/customers/${customer.id}`, { address: '9 Dock Road' });
  await manager.delete(`/visits/${visit.id}`);
  await phone.settle();
  expect(app.shown('customers', customer.id)).toMatchObject({
    phone: '555-0199',
    address: '9 Dock Road',
  });
  expect(app.shown('visits', visit.id)).toMatchObject({
    status: 'in_progress',
    notes: 'Spoke to Lee.',
  });
});

test('reassignment moves a customer, with its contacts and notes, between phones', async () => {
  const scene = await repAtWork(server);
  const { app, phone, work, manager, otherRep, customer, visit } = scene;
  const contact = await scene.addContact(customer);
  await work.checkIn(visit.id);
  await work.typeNotes(visit.id, 'Prefers mornings.');
  await phone.settle();
  const heir = await signedInApp(server, otherRep);

  await manager.patch(`/customers/${customer.id}`, { assignedRepId: otherRep.id });
  await Promise.all([app.account.sync.now(), heir.account.sync.now()]);
  for (const collection of ['customers', 'contacts', 'recentNotes'] as const) {
    expect(app.allShown(collection)).toEqual([]);
  }
  expect(JSON.stringify(phone.disk.dump())).not.toContain(contact.id);
  expect(app.shown('visits', visit.id).customerName).toBe(customer.name);
  expect(heir.shown('contacts', contact.id)).toEqual(contact);
  expect(heir.shown('recentNotes', customer.id).notes).toMatchObject([
    { text: 'Prefers mornings.' },
  ]);
});

test('a role change leads to a fresh download that spares the queue', async () => {
  const scene = await repAtWork(server);
  const { app, phone, link, work, manager, rep, customer } = scene;
  const others = await scene.createCustomer({ assignedRepId: scene.otherRep.id });
  link.disturb('/batch', answering(500), Infinity);
  const taskId = await work.addTask('Call back');

  await manager.patch(`/members/${rep.id}`, { role: 'manager' });
  await app.account.sync.now();
  expect(app.state.records.me.role).toBe('manager');
  expect(idsOf([...app.allShown('customers')])).toEqual(idsOf([customer, others]));

  await manager.patch(`/members/${rep.id}`, { role: 'rep' });
  await app.account.sync.now();
  expect(idsOf([...app.allShown('customers')])).toEqual([customer.id]);
  expect(JSON.stringify(phone.disk.dump())).not.toContain(others.id);
  expect([app.isUnsynced(taskId), app.shown('tasks', taskId).title]).toEqual([true, 'Call back']);
});

test('a role held only between two pulls leaves nothing of its sight behind', async () => {
  const { app, phone, link, work, manager, rep } = await repAtWork(server);
  await manager.patch(`/members/${rep.id}`, { role: 'manager' });
  link.disturb('/sync', faults.lostRequest);
  const unassigned = await work.createCustomer('A-77');
  await phone.settle();
  await manager.patch(`/members/${rep.id}`, { role: 'rep' });
  await app.account.sync.now();
  expect(app.shown('customers', unassigned)).toBeUndefined();
});

test('records that a demotion could not erase at first are erased by the next sync', async () => {
  const { app, phone, manager, rep, otherRep, addTask } = await repAtWork(server);
  const others = await addTask({ assigneeId: otherRep.id });
  await manager.patch(`/members/${rep.id}`, { role: 'manager' });
  await app.account.sync.now();
  await manager.patch(`/members/${rep.id}`, { role: 'rep' });
  phone.disk.failsWrite = (key) => key.includes('/cache/tasks');
  await app.account.sync.now();
  phone.disk.failsWrite = null;
  await app.account.sync.now();
  expect((await app.relaunch()).shown('tasks', others.id)).toBeUndefined();
});

test('a restored backup replaces newer records on the phone, and spares the queue', async () => {
  const { app, phone, link, work, manager, rep, customer, addTask } = await repAtWork(server);
  const later = await addTask({ title: 'Made after the backup' });
  await manager.patch(`/customers/${customer.id}`, { address: 'After the backup' });
  await app.account.sync.now();
  const heal = link.disturb('/batch', answering(503), Infinity);
  await work.addTask('Call back');

  await server.db.deleteFrom('tasks').where('id', '=', later.id).execute();
  const before = { address: '', version: 1 };
  await server.db.updateTable('customers').set(before).where('id', '=', customer.id).execute();
  await renewEpoch(server.db);
  await phone.settle();
  expect(app.shown('customers', customer.id)).toMatchObject(before);
  expect(titlesOf(app.allShown('tasks'))).toEqual(['Call back']);
  heal();
  await phone.reconnect();
  expect(titlesOf(await rep.list('/tasks'))).toEqual(['Call back']);
});

test('a download that is cut off shows nothing by halves, and keeps what is written meanwhile', async () => {
  const { app, phone, link, work, customer, visit, addTask } = await repAtWork(server);
  for (const title of ['A', 'B', 'C']) await addTask({ title });
  phone.clockAheadMs = 8 * DAY_MS;
  const untilVisits: Fault = pagesOf(6);
  link.disturb('/sync', untilVisits);
  link.disturb('/sync', faults.lostRequest);
  await app.account.sync.now();
  expect([app.allShown('tasks'), app.shown('customers', customer.id)]).toEqual([[], customer]);

  await work.typeNotes(visit.id, 'Spoke to Lee.');
  await app.account.sync.now();
  expect(titlesOf(app.allShown('tasks'))).toEqual(['A', 'B', 'C']);
  expect(app.shown('visits', visit.id).notes).toBe('Spoke to Lee.');
});

test('older history that a removal overtakes is not brought back', async () => {
  const { app, phone, link, manager, visit } = await repAtWork(server);
  const answer = link.stall('/visits', 'reply');
  const fetching = app.account.sync.fetchAll('visits', {});
  await phone.settle();
  await manager.delete(`/visits/${visit.id}`);
  await app.account.sync.now();
  answer();
  await fetching;
  expect(app.allShown('visits')).toEqual([]);
});

test('older history that the phone’s own delete overtakes is not brought back', async () => {
  const { app, phone, link, visit } = await repAtWork(server);
  const answer = link.stall('/visits', 'reply');
  const fetching = app.account.sync.fetchAll('visits', {});
  await phone.settle();
  link.disturb('/sync', faults.lostRequest);
  await app.account.submit(commands.deleteVisit, visit.id);
  await phone.settle();
  answer();
  await fetching;
  expect(app.allShown('visits')).toEqual([]);
});

test('the phone polls in the foreground only', async () => {
  const { app, phone, link } = await repAtWork(server);
  await phone.advance(60_000);
  expect(link.requests).toHaveLength(2);
  app.device.hide();
  await phone.advance(60_000);
  expect(link.requests).toHaveLength(2);
});
