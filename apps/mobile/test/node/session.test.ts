import { describe, expect, test } from 'vitest';
import { GUESS_LIMITS } from '../../../server/src/auth/guess-limits';
import { DAY_MS, serverForFile } from '../../../server/test/harness';
import { answering, faults, workOn } from './support';
import { repAtWork, titlesOf } from './support/scene';

const server = serverForFile({ accessTokenSeconds: 900 });

describe('an expired token', () => {
  test('is renewed once for all the requests that meet a 401 together', async () => {
    const { app, link } = await repAtWork(server);
    const calls = () => Promise.all([1, 2, 3, 4].map(() => app.account.api.get('/me')));
    expect(await server.later(DAY_MS, calls)).toHaveLength(4);
    expect(link.sentTo('/auth/refresh')).toHaveLength(1);
  });

  test.each([
    ['a lost reply', faults.lostReply],
    ['no signal', faults.lostRequest],
    ['a 500', answering(500)],
    ['a 429', answering(429)],
    ['a Wi-Fi login page', faults.wifiLogin],
  ])('whose refresh meets %s signs nobody out', async (_, fault) => {
    const { app, phone, link, work } = await repAtWork(server);
    link.disturb('/auth/refresh', fault, 3);
    await server.later(DAY_MS, async () => {
      await work.addTask('Call back');
      await phone.settle();
      expect(app.waiting).toHaveLength(1);
      const reopened = await app.relaunch();
      await phone.advance(60_000);
      expect([reopened.phase, reopened.waiting]).toEqual(['ready', []]);
    });
  });

  test('is renewed again after a kill before the new one was stored', async () => {
    const { app, phone } = await repAtWork(server);
    phone.clockAheadMs = DAY_MS;
    app.device.killAfterWrites(0);
    app.device.wake();
    await phone.settle();
    expect(app.device.alive).toBe(false);
    const reopened = await app.relaunch();
    expect([reopened.phase, reopened.state.sync.text.trouble]).toEqual(['ready', null]);
  });

  test('whose refresh is refused leads to Sign-in, and the work waits there', async () => {
    const { app, phone, work, rep } = await repAtWork(server);
    await rep.post('/auth/change-password', {
      currentPassword: rep.password,
      newPassword: 'a new password',
    });
    await work.addTask('Call back');
    await phone.settle();
    expect(app.session.store.getState()).toMatchObject({
      phase: 'signed_out',
      notice: 'Your sign-in has ended. Sign in again.',
    });
    await app.signIn({ ...rep, password: 'a new password' });
    expect(titlesOf(await rep.list('/tasks'))).toEqual(['Call back']);
  });
});

describe('signing out', () => {
  test('keeps unsynced work for its member, and never shows it to or sends it as another', async () => {
    const { app, phone, link, work, rep, otherRep, manager, visit } = await repAtWork(server);
    phone.goOffline();
    await work.addTask('Private errand');
    await work.addPhoto();
    app.account.notes.type(visit.id, 'Private words', '');
    await app.session.signOut();
    expect(phone.disk.keys('/cache/')).toEqual([]);

    link.online = true;
    link.requests.length = 0;
    await app.signIn(otherRep);
    await phone.advance(120_000);
    expect(JSON.stringify([app.state, app.account.drafts.names()])).not.toMatch(/Private|Harbor/);
    expect([link.sentTo('/batch'), link.sentTo('/files')]).toEqual([[], []]);

    await app.session.signOut();
    await app.signIn(rep);
    expect(await manager.list('/tasks')).toMatchObject([{ createdBy: rep.id }]);
    expect((await rep.get(`/visits/${visit.id}`)).notes).toBe('Private words');
  });

  test('with a batch under way leaves the queue to the next sign-in', async () => {
    const { app, phone, link, work, rep, visit } = await repAtWork(server);
    const answerOldBatch = link.stall('/batch', 'reply');
    await work.checkIn(visit.id);
    await phone.settle();
    await work.typeNotes(visit.id, 'One.');
    await app.session.signOut();

    const heal = link.disturb('/auth/refresh', faults.lostRequest, Infinity);
    await app.session.signIn(rep);
    phone.clockAheadMs = DAY_MS;
    await workOn(app).typeNotes(visit.id, ' Two.');
    answerOldBatch();
    await phone.settle();
    heal();
    await app.relaunch();
    expect((await rep.get(`/visits/${visit.id}`)).notes).toBe('One. Two.');
  });

  test('tries once more to store a write that storage had failed on', async () => {
    const { app, phone, link, work, rep } = await repAtWork(server);
    phone.goOffline();
    phone.disk.failsWrite = () => true;
    await work.addTask('Call back');
    phone.disk.failsWrite = null;
    await app.session.signOut();
    link.online = true;
    await app.signIn(rep);
    expect(titlesOf(await rep.list('/tasks'))).toEqual(['Call back']);
  });

  test('that is cut short leaves no records behind once someone else signs in', async () => {
    const { app, phone, rep, otherRep } = await repAtWork(server);
    phone.disk.failsWrite = (key) => key.includes('/cache/');
    await app.session.signOut();
    phone.disk.failsWrite = null;
    await app.signIn(otherRep);
    expect(phone.disk.keys(rep.id)).toEqual([]);
  });
});

test('a deactivated member is returned to Sign-in, and their work arrives on reactivation', async () => {
  const { app, phone, work, rep, manager } = await repAtWork(server);
  await manager.patch(`/members/${rep.id}`, { active: false });
  await work.addTask('Call back');
  await work.addPhoto();
  await phone.settle();
  expect(app.session.store.getState().notice).toMatch(/deactivated/);
  expect([app.phase, phone.disk.keys('/cache/')]).toEqual(['signed_out', []]);
  for (let tries = 0; tries <= GUESS_LIMITS.accountFromAddress; tries++) {
    await expect(app.signIn(rep)).rejects.toThrow(/deactivated/);
  }

  await manager.patch(`/members/${rep.id}`, { active: true });
  await app.signIn(rep);
  expect(app.state.records.queue).toEqual([]);
  expect(titlesOf(await manager.list('/tasks'))).toEqual(['Call back']);
});
