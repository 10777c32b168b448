import { expect, test } from 'vitest';
import { DAY_MS, serverForFile } from '../../../server/test/harness';
import { workOn } from './support';
import { repAtWork, titlesOf } from './support/scene';

const server = serverForFile({ accessTokenSeconds: 900 });

async function twoTabs() {
  const scene = await repAtWork(server, { browser: true });
  return { ...scene, first: scene.app, second: await scene.app.openTab() };
}

test('two tabs show each other’s unsent work, and it arrives once', async () => {
  const { first, second, phone, rep } = await twoTabs();
  phone.goOffline();
  await Promise.all([workOn(first).addTask('Left'), workOn(second).addTask('Right')]);
  await phone.settle();
  for (const tab of [first, second]) {
    expect(titlesOf(tab.allShown('tasks'))).toEqual(['Left', 'Right']);
  }
  await phone.reconnect();
  expect(titlesOf(await rep.list('/tasks'))).toEqual(['Left', 'Right']);
  expect([first.state.records.queue, second.state.records.queue]).toEqual([[], []]);
});

test('a write that one tab saw through loses its badge in the other at once', async () => {
  const { first, second, phone, link } = await twoTabs();
  const send = link.stall('/batch');
  const id = await workOn(first).addTask('Left');
  await phone.settle();
  expect(second.isUnsynced(id)).toBe(true);
  send();
  await phone.settle();
  expect([second.isUnsynced(id), second.shown('tasks', id).title]).toEqual([false, 'Left']);
});

test('the work of a closed tab, photos included, is sent by the one that stays', async () => {
  const { first, second, phone } = await twoTabs();
  await workOn(first).addTask('Left');
  await workOn(first).addPhoto();
  first.device.kill();
  await phone.advance(30_000);
  expect([second.state.records.queue, phone.disk.keys('/queue/')]).toEqual([[], []]);
});

test('notes that a crashed tab had not queued yet are picked up by the other', async () => {
  const { first, second, phone, rep, visit } = await twoTabs();
  first.account.notes.type(visit.id, 'Left words.', '');
  await phone.advance(500);
  first.device.kill();
  second.device.wake();
  await phone.settle();
  expect((await rep.get(`/visits/${visit.id}`)).notes).toBe('Left words.');
});

test('notes typed in both tabs keep both sides’ words', async () => {
  const { first, second, phone, rep, visit } = await twoTabs();
  await workOn(first).typeNotes(visit.id, 'Left words.');
  await workOn(second).typeNotes(visit.id, 'Right words.');
  await phone.settle();
  const { notes } = await rep.get(`/visits/${visit.id}`);
  expect(notes.split('\n').sort()).toEqual(['Left words.', 'Right words.']);
});

test('a tab that could not mark notes as attempted spares what the other then added', async () => {
  const { first, second, phone, link, rep, visit } = await twoTabs();
  await workOn(first).typeNotes(visit.id, 'One.');
  const answer = link.stall('/batch', 'reply');
  phone.disk.failsWrite = () => true;
  await phone.settle();
  phone.disk.failsWrite = null;
  await workOn(second).typeNotes(visit.id, ' Two.');
  second.device.kill();
  answer();
  await phone.advance(30_000);
  expect((await rep.get(`/visits/${visit.id}`)).notes).toBe('One. Two.');
});

test('a late refusal in one tab does not bring back what was discarded in the other', async () => {
  const { first, second, phone, link, createCustomer, otherRep } = await twoTabs();
  await createCustomer({ accountNo: 'A-77', assignedRepId: otherRep.id });
  const answer = link.stall('/batch', 'reply');
  await workOn(first).createCustomer('A-77');
  await phone.settle();
  await second.account.sync.now();
  await second.account.discard(second.notSent[0]!.refused!.group);
  answer();
  await new Promise(setImmediate);
  await phone.settle();
  expect([first.notSent, phone.disk.keys('/queue/')]).toEqual([[], []]);
});

test('a record that one tab stored, and the other never held, does not outlive its removal', async () => {
  const { first, second, phone, link, rep, addTask } = await twoTabs();
  const ids = ['a', 'b'].map((digit) => `${digit.repeat(8)}-0000-4000-8000-000000000000`);
  await addTask({ id: ids[0] });
  await phone.reconnect();
  link.stall('/sync');
  first.account.newId = () => ids[1]!;
  await workOn(first).addTask('Short-lived');
  first.device.fireTimers();
  await new Promise(setImmediate);
  while (await link.finishOne()) await new Promise(setImmediate);
  first.device.kill();
  await rep.delete(`/tasks/${ids[1]}`);
  await second.account.sync.now();
  expect((await second.relaunch()).shown('tasks', ids[1]!)).toBeUndefined();
});

test('tabs take turns at refreshing, so neither signs the other out', async () => {
  const { first, second, phone } = await twoTabs();
  for (const tab of [first, first, first, second, first]) {
    phone.clockAheadMs += DAY_MS;
    await tab.account.sync.now();
    expect([tab.phase, tab.state.sync.text.trouble]).toEqual(['ready', null]);
  }
});

test('signing out, or in as another member, carries over to the other tab', async () => {
  const { first, second, phone, otherRep } = await twoTabs();
  await first.session.signOut();
  await phone.settle();
  expect(second.phase).toBe('signed_out');
  await first.signIn(otherRep);
  expect([second.state.records.me.id, second.allShown('customers')]).toEqual([otherRep.id, []]);
});
