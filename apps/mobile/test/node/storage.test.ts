import { commands } from '@crm/domain';
import { describe, expect, test } from 'vitest';
import { createTeam, serverForFile } from '../../../server/test/harness';
import { READABLE_BYTES, signedInApp, workOn, type App } from './support';
import { repAtWork, titlesOf } from './support/scene';
import { addTerritory } from './support/territory';

const server = serverForFile();

describe('within Android’s limits', () => {
  test('a rep with 500 customers is fully offline, and has room for a week’s work', async () => {
    const { manager, rep } = await createTeam(server);
    await addTerritory(server.db, manager, rep.id, 500);
    const app = await signedInApp(server, rep);
    const { phone } = app;
    const downloaded = app.state.records.confirmed;
    phone.goOffline();
    const work = workOn(app);
    for (const { id } of app.allShown('customers').slice(0, 100)) {
      const visitId = await work.addVisit(id);
      await work.checkIn(visitId);
      await work.typeNotes(visitId, 'n'.repeat(300));
      await work.checkOut(visitId);
    }

    const reopened = await app.relaunch();
    expect(reopened.state.records.confirmed).toEqual(downloaded);
    expect(reopened.allShown('recentNotes').flatMap(({ notes }) => notes)).toHaveLength(1500);
    expect(reopened.waiting).toHaveLength(400);
    expect(reopened.account.cache.position).not.toBeNull();
  });

  test('a manager with 5,000 works, and downloads again at start what did not fit', async () => {
    const { manager, rep } = await createTeam(server);
    await addTerritory(server.db, manager, rep.id, 5000);
    const app = await signedInApp(server, manager);
    const { phone } = app;
    const downloaded = app.state.records.confirmed;
    expect(app.allShown('contacts')).toHaveLength(10_000);

    phone.goOffline();
    const offline = await app.relaunch();
    expect(offline.allShown('customers')).toHaveLength(5000);
    expect(offline.allShown('contacts').length).toBeLessThan(10_000);
    await workOn(offline).addTask('Call back');
    expect(offline.state.sync.queueUnsaved).toBe(false);

    await phone.reconnect();
    const { tasks, members } = offline.state.records.confirmed;
    const own = { tasks, members };
    expect(offline.state.records.confirmed).toEqual({ ...downloaded, ...own });
    expect(offline.allShown('contacts')).toHaveLength(10_000);
    expect(titlesOf(await manager.list('/tasks'))).toEqual(['Call back']);
  });
});

describe('the cache never costs the queue', () => {
  test('when the disk is full, it gives way, least needed first', async () => {
    const { manager, rep } = await createTeam(server);
    await addTerritory(server.db, manager, rep.id, 100);
    const app = await signedInApp(server, rep);
    app.phone.goOffline();
    app.phone.disk.fill();
    await workOn(app).addTask('Call back');

    const reopened = await app.relaunch();
    expect(titlesOf(reopened.allShown('tasks'))).toEqual(['Call back']);
    expect(reopened.allShown('customers')).toHaveLength(100);
    expect(reopened.allShown('recentNotes').length).toBeLessThan(100);
    await app.phone.reconnect();
    expect(reopened.allShown('recentNotes')).toHaveLength(100);
  });

  test('when it fills the disk and cannot be read, it still gives way', async () => {
    const { app, phone } = await repAtWork(server);
    phone.goOffline();
    phone.disk.write(phone.disk.keys('/cache/customers')[0]!, 'x'.repeat(READABLE_BYTES + 1));
    phone.disk.fill();
    const reopened = await app.relaunch();
    await workOn(reopened).addTask('Call back');
    expect((await reopened.relaunch()).waiting).toHaveLength(1);
  });

  test.each([
    ['cut short', (text: string) => text.slice(0, 20)],
    ['of another shape', () => '{"format":1,"value":7}'],
    ['from a later version', (text: string) => text.replace('"format":1', '"format":99')],
    ['too large to read', () => 'x'.repeat(READABLE_BYTES + 1)],
  ])('when one of its values is %s, the records are downloaded again', async (_, damage) => {
    for (const part of ['/cache/customers', '/cache/manifest']) {
      const { app, phone, work, rep, customer } = await repAtWork(server);
      phone.goOffline();
      await work.addTask('Call back');
      const [key, text] = Object.entries(phone.disk.dump(part))[0]!;
      phone.disk.write(key, damage(text));

      const reopened = await app.relaunch();
      expect(titlesOf(reopened.allShown('tasks'))).toEqual(['Call back']);
      await phone.reconnect();
      expect(titlesOf(await rep.list('/tasks'))).toEqual(['Call back']);
      phone.goOffline();
      expect((await reopened.relaunch()).shown('customers', customer.id)).toEqual(customer);
    }
  });
});

describe('an unreadable queue', () => {
  test('is left as it is, and nothing overtakes it, until it can be read', async () => {
    const { app, phone, link, work, rep, addTask } = await repAtWork(server);
    const { id } = await addTask();
    await app.account.sync.now();
    phone.goOffline();
    await app.account.submit(commands.editTask, id, { title: 'Earlier' });
    await work.addPhoto();
    await phone.advance(1000);
    const stored = phone.disk.dump('/queue/');

    phone.disk.failsRead = (key) => key.includes('/queue/');
    link.online = true;
    const reopened = await app.relaunch();
    await reopened.account.submit(commands.editTask, id, { title: 'Later' });
    await phone.advance(10_000);
    expect(phone.disk.dump('/queue/')).toMatchObject(stored);
    expect(reopened.state.sync.text.trouble?.message).toMatch(/could not be read/);
    expect((await rep.get(`/tasks/${id}`)).version).toBe(1);

    phone.disk.failsRead = null;
    await phone.advance(120_000);
    expect(await rep.get(`/tasks/${id}`)).toMatchObject({ title: 'Later', version: 3 });
    expect(phone.disk.keys('/queue/')).toEqual([]);
  });

  test.each([
    ['damaged', (text: string) => text.slice(0, -9)],
    ['from a later version', (text: string) => text.replace('"format":1', '"format":99')],
    ['of an unknown kind', (text: string) => text.replace('/tasks', '/quotes')],
  ])('write that is %s stays stored and is counted, and the others go', async (_, damage) => {
    const { app, phone, work, rep } = await repAtWork(server);
    phone.goOffline();
    await work.addTask('Damaged');
    await work.addTask('Whole');
    const [key, text] = Object.entries(phone.disk.dump('/queue/'))[0]!;
    phone.disk.write(key, damage(text));

    const reopened = await app.relaunch();
    await phone.reconnect();
    expect(reopened.state.sync.unreadableWrites).toBe(1);
    expect(phone.disk.dump('/queue/')).toEqual({ [key]: damage(text) });
    expect(titlesOf(await rep.list('/tasks'))).toEqual(['Whole']);
  });
});

describe('drafts that cannot be read at launch', () => {
  async function relaunchUnread(app: App) {
    await app.account.drafts.flush();
    app.phone.disk.failsRead = (key) => key.includes('/draft/');
    const reopened = await app.relaunch();
    app.phone.disk.failsRead = null;
    return reopened;
  }

  test('typing in the same form replaces nothing: each draft comes back in turn', async () => {
    const { app } = await repAtWork(server);
    app.account.drafts.set('form/task/new/', { title: 'Earlier' });
    let running = await relaunchUnread(app);
    running.account.drafts.set('form/task/new/', { title: 'Later' });
    await running.account.drafts.flush();

    const offered = [];
    for (let launch = 0; launch < 3; launch++) {
      running = await running.relaunch();
      offered.push(running.account.drafts.get<{ title: string }>('form/task/new/')?.title);
      await running.account.drafts.clear('form/task/new/');
    }
    expect(offered.sort()).toEqual(['Earlier', 'Later', undefined]);
  });

  test('the unread notes of a visit are merged with those typed since', async () => {
    const { app, phone, work, visit, rep } = await repAtWork(server);
    await work.checkIn(visit.id);
    app.account.notes.type(visit.id, 'Needs four rotors.', '');
    const reopened = await relaunchUnread(app);
    phone.goOffline();
    await phone.advance(1000);
    reopened.account.notes.type(visit.id, 'Call back Friday.', '');
    await reopened.account.notes.commit();

    const { notes } = (await reopened.relaunch()).shown('visits', visit.id);
    expect(notes).toContain('Needs four rotors.');
    expect(notes).toContain('Call back Friday.');
    await phone.reconnect();
    expect(await rep.get(`/visits/${visit.id}`)).toMatchObject({ notes });
    expect(phone.disk.keys('/draft/')).toEqual([]);
  });
});

describe('when storage fails', () => {
  test('the phone says so, and stores the write as soon as it can', async () => {
    const { app, phone, visit, work } = await repAtWork(server);
    phone.goOffline();
    phone.disk.failsWrite = () => true;
    expect(await work.checkIn(visit.id)).toBe(false);
    await phone.settle();
    expect(app.state.sync.queueUnsaved).toBe(true);
    expect(app.shown('visits', visit.id).status).toBe('in_progress');

    phone.disk.failsWrite = null;
    await phone.advance(60_000);
    expect(app.state.sync.queueUnsaved).toBe(false);
    expect((await app.relaunch()).waiting).toHaveLength(1);
  });

  test('the write is stored later even with an expired token and no signal', async () => {
    const { app, phone, work } = await repAtWork(server);
    phone.goOffline();
    phone.clockAheadMs = 2e12;
    phone.disk.failsWrite = () => true;
    await work.addTask('Call back');
    phone.disk.failsWrite = null;
    await phone.advance(60_000);
    expect((await app.relaunch()).waiting).toHaveLength(1);
  });

  test('a confirmed write that could not be erased is erased later', async () => {
    const { phone, work } = await repAtWork(server);
    await work.addTask('Call back');
    phone.disk.failsWrite = () => true;
    await phone.settle();
    phone.disk.failsWrite = null;
    await phone.advance(30_000);
    expect(phone.disk.keys('/queue/')).toEqual([]);
  });

  test('the write is sent all the same', async () => {
    const { app, phone, work, rep } = await repAtWork(server);
    phone.disk.failsWrite = () => true;
    await work.addTask('Call back');
    await phone.settle();
    expect(titlesOf(await rep.list('/tasks'))).toEqual(['Call back']);
    expect([app.waiting, app.state.sync.queueUnsaved]).toEqual([[], false]);
  });
});

test('a kill between any two storage writes of a sync neither hides nor doubles a visit’s work', async () => {
  const { app, phone, link, rep, customer } = await repAtWork(server);
  let running = app;
  let survived = false;
  for (let writes = 0; !survived; writes++) {
    phone.goOffline();
    const work = workOn(running);
    const visitId = await work.addVisit(customer.id);
    await work.checkIn(visitId);
    await work.typeNotes(visitId, 'Spoke to Lee.');
    // The next visit's id puts it in the first shard to be stored.
    const next = { id: phone.newId().replace(/..$/, '00'), scheduledAt: running.account.now() };
    const ending = { status: 'completed', outcome: 'rescheduled', next } as const;
    await running.account.submit(commands.checkOut, visitId, ending);
    running.device.killAfterWrites(writes);
    await phone.reconnect();
    survived = running.device.alive;

    link.online = false;
    running = await running.relaunch();
    const done = { status: 'completed', notes: 'Spoke to Lee.' };
    expect(running.shown('visits', visitId)).toMatchObject(done);
    await phone.reconnect();
    expect(await rep.get(`/visits/${visitId}`)).toMatchObject({ ...done, version: 4 });
    expect(running.state.records.queue).toEqual([]);
  }
});
