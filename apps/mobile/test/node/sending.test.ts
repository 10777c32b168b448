import { commands, LIMITS } from '@crm/domain';
import { describe, expect, test } from 'vitest';
import { DAY_MS, serverForFile } from '../../../server/test/harness';
import { answering, faults, type Fault, type Link } from './support';
import { repAtWork, titlesOf } from './support/scene';

const server = serverForFile({ accessTokenSeconds: 900 });

const batchesOn = (link: Link): any[][] => link.sentTo('/batch').map(({ body }) => body.calls);

test('a day without signal survives a restart with an expired token, and then arrives whole', async () => {
  const { app, phone, link, work, rep } = await repAtWork(server);
  phone.goOffline();
  const customerId = await work.createCustomer('A-77');
  const visitId = await work.addVisit(customerId);
  await work.checkIn(visitId);
  await work.typeNotes(visitId, 'Wants a quote on rotors.');
  const photoId = await work.addPhoto();
  const issueId = await work.logIssue(customerId, { visitId, photoIds: [photoId] });
  const taskId = await work.addTask('Quote rotors', { customerId, visitId });
  await work.checkOut(visitId);
  await phone.advance(3_600_000);

  const reopened = await app.relaunch();
  const ids = [customerId, visitId, photoId, issueId, taskId];
  expect(reopened.shown('visits', visitId)).toMatchObject({
    status: 'completed',
    notes: 'Wants a quote on rotors.',
  });
  expect(ids.filter((id) => reopened.isUnsynced(id))).toEqual(ids);

  link.requests.length = 0;
  await phone.reconnect();
  const paths = link.requests.map(({ path }) => path).filter((path) => path !== '/files');
  expect(paths).toEqual(['/auth/refresh', '/batch', '/sync']);
  expect(ids.filter((id) => reopened.isUnsynced(id))).toEqual([]);
  expect(reopened.shown('visits', visitId)).toEqual(await rep.get(`/visits/${visitId}`));
  expect(await rep.get(`/issues/${issueId}`)).toMatchObject({ visitId, photoIds: [photoId] });
  expect((await rep.send('GET', `/files/${photoId}`)).status).toBe(200);
  expect(phone.disk.keys('/queue/')).toEqual([]);
});

test('a write is stored, and marked as attempted, before it is sent', async () => {
  const { phone, link, work } = await repAtWork(server);
  let storedWhenSent: string[] = [];
  link.disturb('/batch', (request, deliver) => {
    storedWhenSent = Object.values(phone.disk.dump('/queue/'));
    return deliver(request);
  });
  await work.addTask('Call back');
  await phone.settle();
  expect(storedWhenSent.map((text) => JSON.parse(text).value)).toMatchObject([
    { attempted: true, call: { body: { title: 'Call back' } } },
  ]);
});

test('a row shows as unsynced until its last write is confirmed', async () => {
  const { app, phone, link, work, visit } = await repAtWork(server);
  const answerCheckIn = link.stall('/batch', 'reply');
  await work.checkIn(visit.id);
  await phone.settle();
  const sendCheckOut = link.stall('/batch');
  await work.checkOut(visit.id);
  answerCheckIn();
  await phone.settle();
  expect([app.waiting.length, app.isUnsynced(visit.id)]).toEqual([1, true]);
  sendCheckOut();
  await phone.settle();
  expect(app.isUnsynced(visit.id)).toBe(false);
});

test('order holds through a restart and a clock that is set back', async () => {
  const { app, phone, work, rep } = await repAtWork(server);
  phone.goOffline();
  const id = await work.addTask('Draft 0');
  let running = app;
  for (let draft = 1; draft <= 5; draft++) {
    phone.clockAheadMs -= DAY_MS;
    running = await running.relaunch();
    await running.account.submit(commands.editTask, id, { title: `Draft ${draft}` });
  }
  await phone.reconnect();
  expect(await rep.get(`/tasks/${id}`)).toMatchObject({ title: 'Draft 5', version: 6 });
});

test('a long backlog goes in batches within the limits, each call with its own key', async () => {
  const { app, phone, link, work, rep } = await repAtWork(server);
  phone.goOffline();
  for (let count = 0; count < 250; count++) await work.addTask(`Task ${count}`);
  await phone.settle();
  link.requests.length = 0;
  await phone.reconnect();
  const calls = batchesOn(link).flat();
  expect(batchesOn(link).every((batch) => batch.length <= LIMITS.batchCalls)).toBe(true);
  expect(calls.map(({ body }) => body.title)).toEqual([...calls.keys()].map((n) => `Task ${n}`));
  expect(new Set(calls.map(({ key }) => key)).size).toBe(250);
  expect([app.waiting, (await rep.list('/tasks?limit=500')).length]).toEqual([[], 250]);
});

test('the longest notes, in the widest characters, never make a batch too large', async () => {
  const { app, phone, work, customer } = await repAtWork(server);
  phone.goOffline();
  for (let count = 0; count < 16; count++) {
    await work.typeNotes(await work.addVisit(customer.id), '🔧'.repeat(LIMITS.notes));
  }
  await phone.reconnect();
  expect([app.state.sync.text.trouble, app.state.records.queue]).toEqual([null, []]);
});

describe('note edits', () => {
  test('collapse into one while unsent', async () => {
    const { app, phone, work, visit, rep } = await repAtWork(server);
    phone.goOffline();
    await work.checkIn(visit.id);
    await phone.settle();
    for (const words of ['One.', ' Two.', ' Three.']) {
      await work.typeNotes(visit.id, words);
      await phone.advance(5000);
    }
    expect(app.waiting.slice(1).map(({ call }) => call.body)).toMatchObject([
      { baseNotes: '', notes: 'One. Two. Three.' },
    ]);
    expect(phone.disk.keys('/queue/')).toHaveLength(2);
    await phone.reconnect();
    expect((await rep.get(`/visits/${visit.id}`)).notes).toBe('One. Two. Three.');
  });

  test('never alter one that was attempted, even after a restart', async () => {
    const { app, phone, link, work, visit, rep } = await repAtWork(server);
    link.disturb('/batch', faults.lostReply);
    await work.typeNotes(visit.id, 'One.');
    await phone.settle();
    phone.goOffline();
    const reopened = await app.relaunch();
    reopened.account.notes.type(visit.id, 'One. Two.', 'One.');
    await reopened.account.notes.commit();
    await phone.reconnect();

    const [first, ...later] = batchesOn(link).flat();
    const repeats = later.filter(({ key }) => key === first.key);
    expect(repeats.length).toBeGreaterThan(0);
    for (const repeat of repeats) expect(repeat).toEqual(first);
    expect(await rep.get(`/visits/${visit.id}`)).toMatchObject({ notes: 'One. Two.', version: 3 });
  });
});

describe('a write is tried', () => {
  async function stuck() {
    const scene = await repAtWork(server);
    scene.phone.goOffline();
    await scene.work.addTask('Call back');
    await scene.phone.settle();
    scene.link.online = true;
    return scene;
  }

  test.each<[string, (scene: Awaited<ReturnType<typeof stuck>>) => unknown]>([
    ['on the next write', ({ work }) => work.addTask('Another')],
    ['on launch', ({ app }) => app.relaunch()],
    ['on coming to the foreground or reconnecting', ({ app }) => app.device.wake()],
    ['on "Sync now"', ({ app }) => app.account.sync.now()],
    ['after a backoff', ({ phone }) => phone.advance(2000)],
  ])('%s', async (_, trigger) => {
    const scene = await stuck();
    expect(await scene.rep.list('/tasks')).toEqual([]);
    await trigger(scene);
    await scene.phone.settle();
    expect(titlesOf(await scene.rep.list('/tasks'))).toContain('Call back');
  });
});

describe('trouble', () => {
  const jsonLoginPage: Fault = async () => ({ status: 200, text: '{"login":"/portal"}' });
  const htmlStatus =
    (status: number): Fault =>
    async () => ({ status, text: '<h1>Blocked</h1>' });

  test.each<[string, Fault, string]>([
    ['a lost request', faults.lostRequest, 'no_connection'],
    ['a lost reply', faults.lostReply, 'no_connection'],
    ['a Wi-Fi login page', faults.wifiLogin, 'no_connection'],
    ['a Wi-Fi login page in JSON', jsonLoginPage, 'no_connection'],
    ['a Wi-Fi login page with status 403', htmlStatus(403), 'no_connection'],
    ['a Wi-Fi login page with status 511', htmlStatus(511), 'no_connection'],
    ['a proxy’s 502', htmlStatus(502), 'server'],
    ['a 500', answering(500), 'server'],
    ['a 408', answering(408), 'server'],
    ['a 429', answering(429), 'server'],
  ])('%s leaves the write waiting, and it then takes effect once', async (_, fault, kind) => {
    const { app, phone, link, work, rep } = await repAtWork(server);
    link.disturb('/batch', fault);
    const id = await work.addTask('Call back');
    await phone.settle();
    expect([app.isUnsynced(id), app.state.sync.text.trouble?.kind]).toEqual([true, kind]);
    await phone.advance(2000);
    expect([app.state.records.queue, app.state.sync.text.trouble]).toEqual([[], null]);
    expect(await rep.list('/tasks')).toMatchObject([{ id, version: 1 }]);
  });

  test.each([
    [0, [1, 2, 4, 8, 16, 30, 30]],
    [1, [2, 4, 8, 16, 32, 60, 60]],
  ])('the backoff doubles to a cap and never gives up (jitter %i)', async (jitter, seconds) => {
    const { app, phone, link, work } = await repAtWork(server, { random: () => jitter });
    const triedAt: number[] = [];
    const heal = link.disturb(
      '/batch',
      (request, deliver) => (triedAt.push(phone.uptime()), answering(503)(request, deliver)),
      Infinity,
    );
    await work.addTask('Call back');
    await phone.advance(3_600_000);
    const waits = triedAt.slice(1).map((at, index) => (at - triedAt[index]!) / 1000);
    expect(waits.slice(0, seconds.length)).toEqual(seconds);
    expect([waits.at(-1), app.waiting.length]).toEqual([seconds.at(-1), 1]);
    heal();
    await phone.advance(60_000);
    expect(app.state.records.queue).toEqual([]);
  });

  test.each<[string, (now: number) => string]>([
    ['seconds', () => '120'],
    ['a date', (now) => new Date(now + 121_000).toUTCString()],
  ])('Retry-After in %s is honoured, whatever else asks for a try', async (_, retryAfter) => {
    const { app, phone, link, work } = await repAtWork(server);
    link.disturb('/batch', answering(429, { 'retry-after': retryAfter(app.device.now()) }));
    await work.addTask('First');
    await phone.settle();
    await work.addTask('Second');
    await app.account.sync.now();
    await phone.advance(119_000);
    expect(link.requests).toHaveLength(1);
    await phone.advance(5000);
    expect(app.waiting).toEqual([]);
  });

  test('every request has a timeout', async () => {
    const { phone, link, work } = await repAtWork(server);
    phone.clockAheadMs = DAY_MS;
    await work.addTask('Call back');
    await work.addPhoto();
    await phone.settle();
    const timed = link.requests.filter(({ timeout }) => timeout > 0);
    expect(new Set(timed.map(({ path }) => path))).toEqual(
      new Set(['/auth/refresh', '/batch', '/files', '/sync']),
    );
  });

  test('a write that the server keeps failing on does not keep colleagues’ changes away', async () => {
    const { app, phone, link, work, addTask } = await repAtWork(server);
    link.disturb('/batch', answering(500), Infinity);
    await addTask({ title: 'From the manager' });
    await work.addTask('Stuck');
    await phone.settle();
    expect(titlesOf(app.allShown('tasks'))).toEqual(['From the manager', 'Stuck']);
  });
});
