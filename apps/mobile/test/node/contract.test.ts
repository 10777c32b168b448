// What the app relies on, checked against the stand-in and the real server alike.
import { randomUUID } from 'node:crypto';
import { callFor, COLLECTION_PATHS, commands, type Command } from '@crm/domain';
import { describe, expect, test } from 'vitest';
import { STAND_IN_URL, StandIn } from '@/services/api/standIn';
import { createTeam, dayFromNow, daysFromNow, serverForFile } from '../../../server/test/harness';
import { signedInApp, type App } from './support';

const server = serverForFile();

async function onStandIn() {
  const standIn = new StandIn({ now: Date.now, newId: randomUUID });
  const user = { email: 'anyone@example.com', password: 'anything' };
  const app = await signedInApp({ url: STAND_IN_URL }, user, { adapter: standIn.adapter });
  return { standIn, app };
}

const backends = {
  'the stand-in': async () => (await onStandIn()).app,
  'the real server': async () => signedInApp(server, (await createTeam(server)).manager),
};

/** Sends a command straight to the backend, as an outside program would. */
function send(app: App, command: Command, id: string, input?: object): Promise<any> {
  const { method, path: url, body: data } = callFor(command, id, input);
  return app.account.api.request({ method, url, data });
}

const shop = { name: 'Harbor Collision', type: 'collision', accountNo: '0123', lat: 0, lng: 0 };

describe.each(Object.entries(backends))('%s', (_name, signIn) => {
  test('sign-in gives a member and their dealership', async () => {
    const app = await signIn();
    const { me, dealership, loaded } = app.state.records;
    expect(me).toMatchObject({ role: 'manager', active: true, dealershipId: dealership.id });
    expect(loaded).toBe(true);
    expect(await app.account.api.get('/me')).toMatchObject({ member: { id: me.id }, dealership });
  });

  test('every command, sent through the queue, is confirmed with its effect', async () => {
    const app = await signIn();
    const { api } = app.account;
    const used = new Set<Command>();
    async function run(command: Command, id: string, input?: object, effect: object = {}) {
      used.add(command);
      await app.account.submit(command, id, input);
      await app.phone.settle();
      expect(app.state.records.queue, command.label).toEqual([]);
      const stored = api.get(`${COLLECTION_PATHS[command.collection]}/${id}`);
      if (command.method === 'DELETE') {
        await expect(stored).rejects.toMatchObject({ status: 404 });
        expect(app.shown(command.collection as never, id)).toBeUndefined();
      } else {
        expect(await stored, command.label).toMatchObject({ id, ...effect });
        expect(app.shown(command.collection as never, id)).toMatchObject({ id, ...effect });
      }
      return id;
    }
    const add = (command: Command, input: object, effect: object = input) =>
      run(command, randomUUID(), input, effect);
    const edit = (command: Command, id: string, input: object, effect: object = input) =>
      run(command, id, input, effect);

    await edit(commands.editMember, app.state.records.me.id, { monthlyTarget: 1500.5 });
    const customerId = await add(commands.createCustomer, shop);
    const contactId = await add(commands.addContact, { customerId, name: 'Lee', phone: '555' });
    await edit(commands.editContact, contactId, { role: 'Foreman' });

    const plan = { customerId, scheduledAt: daysFromNow(0) };
    const visitId = await add(commands.scheduleVisit, plan, { status: 'planned' });
    await edit(commands.editVisit, visitId, { durationMin: 45 });
    await edit(commands.checkIn, visitId, { status: 'in_progress' });
    const fix = { checkInLat: 0.018, checkInLng: 0 };
    await edit(commands.attachLocation, visitId, fix, { checkInDistanceM: 2002 });
    await edit(commands.writeNotes, visitId, { notes: 'Wants a quote' });
    const next = { id: randomUUID(), scheduledAt: daysFromNow(7) };
    const done = { status: 'completed', outcome: 'rescheduled' };
    await edit(commands.checkOut, visitId, { ...done, next }, done);
    await edit(commands.cancelVisit, next.id, { status: 'cancelled' });
    await run(commands.deleteVisit, await add(commands.scheduleVisit, plan));
    await edit(commands.editCustomer, customerId, { name: 'Harbor Body' });
    expect(await api.get(`/visits/${visitId}`)).toMatchObject({ customerName: 'Harbor Body' });
    expect(await api.list(`/customers/${customerId}/notes`)).toMatchObject([
      { id: visitId, text: 'Wants a quote', outcome: 'rescheduled' },
    ]);

    const fault = { customerId, visitId, category: 'damaged', description: 'Cracked lens' };
    const issueId = await add(commands.logIssue, fault);
    await edit(commands.editIssue, issueId, { status: 'in_progress' });
    await add(commands.commentOnIssue, { issueId, text: 'Credit raised' });
    const taskId = await add(commands.addTask, { title: 'Send quote', dueDate: dayFromNow(2) });
    await edit(commands.editTask, taskId, { status: 'done' });
    await run(commands.deleteTask, taskId);

    const dates = { startDate: dayFromNow(-1), endDate: dayFromNow(9) };
    const campaignId = await add(commands.addCampaign, { title: 'Pads', body: 'Save', ...dates });
    await edit(commands.editCampaign, campaignId, { target: 'collision' });
    await add(commands.logCampaignSend, { campaignId, contactId });
    await run(commands.deleteCampaign, campaignId);
    await run(commands.deleteContact, contactId);
    await run(
      commands.removeCustomer,
      await add(commands.createCustomer, { ...shop, accountNo: '9' }),
    );

    // An alert takes a second member, and the stand-in has one.
    const unused = Object.values<Command>(commands).filter((command) => !used.has(command));
    expect(unused).toEqual([commands.markAlertAnnounced]);
  });

  test('a refusal has its status and code, names the field, and changes nothing', async () => {
    const app = await signIn();
    const { id } = await send(app, commands.createCustomer, randomUUID(), shop);
    await expect(send(app, commands.createCustomer, randomUUID(), shop)).rejects.toMatchObject({
      status: 409,
      body: { code: 'account_no_taken', fields: { accountNo: expect.any(String) } },
    });
    await expect(send(app, commands.editCustomer, id, { name: ' ' })).rejects.toMatchObject({
      status: 422,
      body: { code: 'invalid', fields: { name: 'Name is required' } },
    });
    await expect(send(app, commands.deleteVisit, randomUUID())).rejects.toMatchObject({
      status: 404,
    });
    expect(await app.account.api.list('/customers')).toMatchObject([{ ...shop, version: 1 }]);
  });

  test('a repeated key succeeds and changes nothing', async () => {
    const app = await signIn();
    const call = { key: randomUUID(), ...callFor(commands.createCustomer, randomUUID(), shop) };
    const reply = await app.account.api.post('/batch', { calls: [call, call] });
    const created = { status: 201, body: { ...shop, version: 1 } };
    expect(reply).toMatchObject({ results: [created, created] });
    expect(await app.account.api.list('/customers')).toHaveLength(1);
  });

  test('a write that only the backend can refuse lands in Not sent, and the next goes on', async () => {
    const app = await signIn();
    await send(app, commands.createCustomer, randomUUID(), shop);
    const taskId = randomUUID();
    void app.account.submit(commands.createCustomer, randomUUID(), shop as never);
    void app.account.submit(commands.addTask, taskId, { title: 'Call', dueDate: dayFromNow(2) });
    await app.phone.settle();
    expect(app.notSent).toMatchObject([
      { refused: { message: 'Account number 0123 is already in use' } },
    ]);
    expect(await app.account.api.list('/tasks')).toMatchObject([{ id: taskId }]);
  });
});

test.each([401, 403] as const)(
  'a stand-in told to answer %i signs the member out, and their work waits for them',
  async (status) => {
    const { standIn, app } = await onStandIn();
    standIn.refuseWith = status;
    await app.account.submit(commands.createCustomer, randomUUID(), shop as never);
    await app.phone.settle();
    expect(app.phase).toBe('signed_out');

    standIn.refuseWith = null;
    await app.signIn({ email: 'anyone@example.com', password: 'anything' });
    expect(await app.account.api.list('/customers')).toMatchObject([shop]);
  },
);
