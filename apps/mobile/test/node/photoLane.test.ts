import { expect, test } from 'vitest';
import { serverForFile } from '../../../server/test/harness';
import { faults } from './support';
import { repAtWork } from './support/scene';

const server = serverForFile();

test('a slow upload holds up no text, and the phone lets go of the file only after it', async () => {
  const { app, phone, link, work, customer, manager } = await repAtWork(server);
  const finishUpload = link.stall('/files');
  const photoId = await work.addPhoto();
  const issueId = await work.logIssue(customer.id, { photoIds: [photoId] });
  await phone.settle();
  expect((await manager.get(`/issues/${issueId}`)).photoIds).toEqual([photoId]);
  expect([app.isUnsynced(photoId), phone.photoFiles.has(photoId)]).toEqual([true, true]);

  finishUpload();
  await phone.settle();
  expect([app.isUnsynced(photoId), phone.photoFiles.has(photoId)]).toEqual([false, false]);
  expect((await manager.send('GET', `/files/${photoId}`)).status).toBe(200);
});

test('an upload whose reply is lost is made again, harmlessly', async () => {
  const { app, phone, link, work } = await repAtWork(server);
  link.disturb('/files', faults.lostReply);
  await work.addPhoto();
  await phone.advance(2000);
  expect([link.sentTo('/files').length, app.state.records.queue]).toEqual([2, []]);
});

test('a refused or missing photo goes to Not sent, and the next one is uploaded', async () => {
  const { app, phone, work, rep } = await repAtWork(server);
  const notAPicture = await work.addPhoto(new Blob(['plain text']));
  phone.photoFiles.delete(await work.addPhoto());
  const good = await work.addPhoto();
  await phone.settle();
  expect(app.notSent.map(({ refused }) => refused?.message)).toEqual([
    'The file must be a JPEG, PNG or WebP picture',
    'This photo is no longer on the phone',
  ]);
  expect((await rep.send('GET', `/files/${good}`)).status).toBe(200);

  expect(phone.photoFiles.has(notAPicture)).toBe(true);
  await app.account.discard(app.notSent[0]!.refused!.group);
  expect(phone.photoFiles.has(notAPicture)).toBe(false);
});

test('an uploaded photo whose entry could not be erased is not reported as missing later', async () => {
  const { app, phone, work } = await repAtWork(server);
  await work.addPhoto();
  phone.disk.failsWrite = () => true;
  await phone.settle();
  phone.disk.failsWrite = null;
  const reopened = await app.relaunch();
  expect([reopened.state.records.queue, phone.photoFiles.size]).toEqual([[], 0]);
});
