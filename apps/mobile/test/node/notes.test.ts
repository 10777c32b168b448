import { LIMITS } from '@crm/domain';
import { expect, test } from 'vitest';
import { notesStatusIn } from '@/store/drafts/notesStatus';
import { serverForFile } from '../../../server/test/harness';
import { answering, faults, signedInApp, type App } from './support';
import { repAtWork } from './support/scene';

const server = serverForFile();

/** An editor that keeps the cursor, and so never takes in what a sync brings. */
function editorOn(app: App, visitId: string) {
  let text: string = app.account.notes.textOf(visitId) ?? app.shown('visits', visitId).notes;
  return {
    type(added: string) {
      app.account.notes.type(visitId, text + added, text);
      text += added;
    },
    replace(all: string) {
      app.account.notes.type(visitId, all, text);
      text = all;
    },
    status: () => notesStatusIn(app.state, visitId),
  };
}

async function atVisit() {
  const scene = await repAtWork(server);
  await scene.work.checkIn(scene.visit.id);
  await scene.phone.settle();
  const onServer = async () => (await scene.rep.get(`/visits/${scene.visit.id}`)).notes;
  return { ...scene, onServer, editor: editorOn(scene.app, scene.visit.id) };
}

test('each keystroke is stored within 300 ms, however steady the typing', async () => {
  const { phone, editor } = await atVisit();
  const keys = [...'Needs four rotors'];
  for (const [index, key] of keys.entries()) {
    editor.type(key);
    await phone.advance(100);
    const typed300MsAgo = keys.slice(0, Math.max(0, index - 1)).join('');
    expect(JSON.stringify(phone.disk.dump('/draft/'))).toContain(typed300MsAgo);
  }
});

test('going to the background stores the text at once', async () => {
  const { app, phone, editor, onServer } = await atVisit();
  editor.type('Call back Friday');
  app.device.hide();
  await app.relaunch();
  await phone.settle();
  expect(await onServer()).toBe('Call back Friday');
});

test('the status follows the text from the keyboard to the server', async () => {
  const { phone, editor } = await atVisit();
  phone.goOffline();
  editor.type('Pads');
  expect(editor.status()).toBe('saving');
  await phone.advance(300);
  expect(editor.status()).toBe('saved');
  await phone.advance(2000);
  expect(editor.status()).toBe('unsynced');
  await phone.reconnect();
  expect(editor.status()).toBe('synced');
  expect(phone.disk.keys('/draft/')).toEqual([]);
});

test('a refused edit is never called synced', async () => {
  const { app, rep, visit, phone, editor } = await atVisit();
  for (const letter of 'abc') {
    await rep.patch(`/visits/${visit.id}`, { notes: letter.repeat(19_990), baseNotes: '' });
  }
  editor.type('These words make the merged notes too long');
  await phone.advance(2000);
  expect(editor.status()).toBe('not_sent');
  expect(app.notSent[0].call.body?.notes).toBe('These words make the merged notes too long');
});

test('with storage failing, the status says so until the server has the text', async () => {
  const { phone, editor, onServer } = await atVisit();
  phone.goOffline();
  phone.disk.failsWrite = () => true;
  editor.type('Only in memory');
  await phone.advance(20_000);
  expect(editor.status()).toBe('failed');
  await phone.reconnect();
  await phone.advance(20_000);
  expect(await onServer()).toBe('Only in memory');
  expect(editor.status()).toBe('synced');
});

test('a device never conflicts with itself, through lost replies, errors and corrections', async () => {
  const { phone, link, editor, onServer } = await atVisit();
  const versions = ['Order 5', 'Order 6 pads.', 'Order 6 pads. Ask Lee', 'Ask Dana', '', 'Done'];
  const troubles = [faults.lostReply, answering(503), faults.duplicate, faults.lostRequest];
  for (const [index, text] of versions.entries()) {
    link.disturb('/batch', troubles[index % troubles.length]);
    editor.replace(text);
    await phone.advance(1600);
  }
  await phone.advance(600_000);
  expect(await onServer()).toBe('Done');
});

test('killed at any storage write, the app loses no stored text and repeats none', async () => {
  for (let writes = 1, killed = true; killed; writes++) {
    const { app, phone, editor, onServer } = await atVisit();
    editor.type('First. Sec');
    await phone.advance(2000);
    app.device.killAfterWrites(writes);
    editor.type('ond.');
    await phone.advance(2000);
    killed = !app.device.alive;
    await app.relaunch();
    expect(await onServer(), `after ${writes} writes`).toBe('First. Second.');
  }
});

test('two devices that keep typing in turn end with each word once', async () => {
  const { rep, visit, phone, editor, onServer } = await atVisit();
  const tablet = await signedInApp(server, rep);
  const other = editorOn(tablet, visit.id);
  for (const [here, there] of [
    ['Needs', 'Owner'],
    [' four', ' is Dana.'],
    [' rotors.', ' Pays late.'],
  ]) {
    editor.type(here);
    await phone.advance(2000);
    other.type(there);
    await tablet.phone.advance(2000);
  }
  expect(await onServer()).toBe('Owner is Dana. Pays late.\nNeeds four rotors.');
});

test('text past the limit stays whole on the phone, through a restart, until it fits', async () => {
  const { app, visit, phone, editor, onServer } = await atVisit();
  const tooLong = 'x'.repeat(LIMITS.notes + 1);
  editor.type(tooLong);
  await phone.advance(2000);
  const reopened = await app.relaunch();
  expect(reopened.account.notes.textOf(visit.id)).toBe(tooLong);
  expect(await onServer()).toBe('');
  editorOn(reopened, visit.id).replace(tooLong.slice(1));
  await phone.advance(2000);
  expect(await onServer()).toHaveLength(LIMITS.notes);
});
