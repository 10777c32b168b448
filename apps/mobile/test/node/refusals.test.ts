import { commands } from '@crm/domain';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../../../server/test/harness';
import { answering, faults } from './support';
import { repAtWork, titlesOf } from './support/scene';

const server = serverForFile();

/** Offline, the rep adds a shop under a number that is taken, works there, and adds a task. */
async function withRefusedShop() {
  const scene = await repAtWork(server);
  const { phone, work } = scene;
  phone.goOffline();
  const holder = await scene.createCustomer({
    accountNo: 'A-77',
    assignedRepId: scene.otherRep.id,
  });
  const customerId = await work.createCustomer('A-77');
  const visitId = await work.addVisit(customerId);
  await work.checkIn(visitId);
  await work.typeNotes(visitId, 'Wants a quote on rotors.');
  await work.addTask('Unrelated');
  await work.checkOut(visitId);
  await phone.reconnect();
  return { ...scene, holder, customerId, visitId, group: scene.app.notSent[0]!.refused!.group };
}

describe('a refused write', () => {
  test('is undone and kept with its dependants, while unrelated writes carry on', async () => {
    const { app, rep, customerId, visitId, group } = await withRefusedShop();
    const message = 'Account number A-77 is already in use';
    expect(app.state.sync.refusal?.message).toBe(message);
    expect(titlesOf(await rep.list('/tasks'))).toEqual(['Unrelated']);

    for (const running of [app, await app.relaunch()]) {
      expect(running.notSent.map(({ refused }) => refused)).toEqual(
        Array(5).fill({ message, group }),
      );
      expect(running.notSent[3]!.call.body!.notes).toBe('Wants a quote on rotors.');
      expect(running.waiting).toEqual([]);
      expect(running.shown('customers', customerId)).toBeUndefined();
      expect(running.shown('visits', visitId)).toBeUndefined();
    }
  });

  test('goes through on Retry once the cause is gone, dependants and all', async () => {
    const { app, phone, rep, manager, holder, visitId, group } = await withRefusedShop();
    await app.account.retry(group);
    await phone.settle();
    expect(app.notSent).toHaveLength(5);

    await manager.patch(`/customers/${holder.id}`, { accountNo: 'B-1' });
    await app.account.retry(app.notSent[0]!.refused!.group);
    await phone.settle();
    expect(app.state.records.queue).toEqual([]);
    expect(await rep.get(`/visits/${visitId}`)).toMatchObject({
      status: 'completed',
      notes: 'Wants a quote on rotors.',
    });
  });

  test('is gone for good on Discard', async () => {
    const { app, phone, group } = await withRefusedShop();
    await app.account.discard(group);
    expect([app.notSent, phone.disk.keys('/queue/')]).toEqual([[], []]);
  });

  test('for lack of permission signs nobody out', async () => {
    const { app, phone, manager, rep, customer } = await repAtWork(server);
    await manager.patch(`/members/${rep.id}`, { role: 'manager' });
    await app.account.sync.now();
    await manager.patch(`/members/${rep.id}`, { role: 'rep' });
    await app.account.submit(commands.editCustomer, customer.id, { archived: true });
    await phone.settle();
    expect(app.notSent[0]?.refused?.message).toMatch(/^Only a manager/);
    expect([app.phase, app.shown('customers', customer.id).archived]).toEqual(['ready', false]);
  });
});

describe('setting aside', () => {
  test('lets the rest of the queue through', async () => {
    const { app, phone, link, work, rep } = await repAtWork(server);
    const failOnIt = answering(500);
    link.disturb(
      '/batch',
      (request, deliver) =>
        JSON.stringify(request.body).includes('Cursed')
          ? failOnIt(request, deliver)
          : deliver(request),
      Infinity,
    );
    const id = await work.addTask('Cursed');
    await app.account.submit(commands.editTask, id, { status: 'done' });
    await work.addTask('Innocent');
    await phone.advance(60_000);
    expect(app.waiting).toHaveLength(3);

    await app.account.setAside(app.waiting[0]!.id);
    await phone.settle();
    expect([app.waiting.length, app.notSent.length]).toEqual([0, 2]);
    expect(titlesOf(await rep.list('/tasks'))).toEqual(['Innocent']);
  });

  test('a write that had arrived after all, and retrying it, does not double it', async () => {
    const { app, phone, link, work, rep } = await repAtWork(server);
    link.disturb('/batch', faults.lostReply);
    await work.addTask('Call back');
    await phone.settle();
    await app.account.setAside(app.waiting[0]!.id);
    await app.account.retry(app.notSent[0]!.refused!.group);
    await phone.settle();
    expect([app.state.records.queue, (await rep.list('/tasks')).length]).toEqual([[], 1]);
  });
});

describe('a check-in while another visit is open on the server', () => {
  async function held() {
    const scene = await repAtWork(server);
    const { phone, work, rep, visit } = scene;
    const open = await scene.addVisit(scene.customer);
    await rep.patch(`/visits/${open.id}`, { status: 'in_progress' });
    await work.checkIn(visit.id);
    await work.typeNotes(visit.id, 'Spoke to Lee.');
    await phone.settle();
    return { ...scene, open };
  }

  test('waits, also through a restart, and carries on once that visit has its outcome', async () => {
    const { app, phone, rep, visit, open } = await held();
    const reopened = await app.relaunch();
    expect(reopened.state.sync.heldByVisitId).toBe(open.id);
    expect([reopened.waiting.length, reopened.notSent.length]).toEqual([2, 0]);
    expect(reopened.shown('visits', visit.id).status).toBe('in_progress');

    const outcome = { status: 'completed', outcome: 'no_contact' } as const;
    await reopened.account.submit(commands.checkOut, open.id, outcome);
    await phone.settle();
    expect([reopened.state.sync.heldByVisitId, reopened.state.records.queue]).toEqual([null, []]);
    expect(await rep.get(`/visits/${open.id}`)).toMatchObject(outcome);
    expect(await rep.get(`/visits/${visit.id}`)).toMatchObject({
      status: 'in_progress',
      notes: 'Spoke to Lee.',
    });
  });

  test('carries on by itself when a manager closes that visit', async () => {
    const { app, phone, manager, open } = await held();
    await manager.patch(`/visits/${open.id}`, { status: 'completed', outcome: 'no_contact' });
    await phone.advance(30_000);
    expect([app.state.sync.heldByVisitId, app.state.records.queue]).toEqual([null, []]);
  });
});

test.each([
  ['cancelled', 'PATCH', { status: 'cancelled' }],
  ['deleted', 'DELETE', undefined],
])('offline work on a visit that was %s meanwhile is taken', async (workedAfter, method, body) => {
  const { app, phone, work, manager, visit } = await repAtWork(server);
  phone.goOffline();
  await manager.send(method, `/visits/${visit.id}`, body);
  await work.checkIn(visit.id);
  await work.typeNotes(visit.id, 'Spoke to Lee.');
  await work.checkOut(visit.id);
  await phone.reconnect();
  expect(app.notSent).toEqual([]);
  expect(await manager.get(`/visits/${visit.id}`)).toMatchObject({
    status: 'completed',
    notes: 'Spoke to Lee.',
    workedAfter,
  });
});
