import { expect, test } from 'vitest';
import { createTeam, serverForFile } from '../../../server/test/harness';
import released from './fixtures/phone-0.1.0.json';
import { openApp, overHttp, Phone, smallPhoto } from './support';
import { titlesOf } from './support/scene';

const server = serverForFile();

// The fixture is what version 0.1.0 left on a phone. Never regenerate it: migrate what it holds.
test('a phone’s sign-in, queue and drafts from 0.1.0 open whole, and the work arrives', async () => {
  const { ids, storage } = released;
  const { rep, ...team } = await createTeam(server);
  await team.addVisit(await team.createCustomer({ id: ids.customer }), { id: ids.visit });
  await team.addCampaign({ id: ids.campaign });

  const phone = new Phone({ transport: (request) => overHttp({ ...request, origin: server.url }) });
  const asThisRep = (text: string) => text.replaceAll(ids.member, rep.id);
  for (const [key, value] of Object.entries(storage)) {
    phone.disk.write(asThisRep(key), asThisRep(value));
  }
  phone.photoFiles.set(ids.photo, await smallPhoto());
  phone.goOffline();
  const app = await openApp(phone, 'https://crm.example.com');

  const notes = 'Wants 40 rotors 🔧 for José. Call on Friday.';
  const visit = { status: 'completed', outcome: 'rescheduled', checkInDistanceM: 11, notes };
  const formDraft = `form/task/new/${ids.visit}`;
  expect([app.waiting.length, app.state.sync.unreadableWrites]).toEqual([13, 0]);
  expect(app.shown('visits', ids.visit)).toMatchObject(visit);
  expect(app.account.drafts.get(formDraft)).toEqual({ title: 'Order touch-up pai' });
  expect(app.notSent.map(({ subject, refused }) => [subject, refused?.message])).toEqual([
    ['Dock Road Motors', 'Account number A-77 is already in use'],
    ['Open an account for Dock Road', 'Account number A-77 is already in use'],
  ]);

  await phone.reconnect();
  await app.signIn(rep);
  await app.account.retry(app.notSent[0]!.refused!.group);
  await phone.settle();
  expect(app.state.records.queue).toEqual([]);
  expect(app.account.drafts.names()).toEqual([formDraft]);
  expect(await rep.get(`/visits/${ids.visit}`)).toMatchObject(visit);
  expect(titlesOf(await rep.list('/tasks'))).toEqual([
    'Open an account for Dock Road',
    'Quote rotors',
  ]);
  expect(await rep.list('/issues')).toMatchObject([{ photoIds: [ids.photo] }]);
  expect((await rep.send('GET', `/files/${ids.photo}`)).status).toBe(200);
  const counts = { customers: 3, visits: 2, contacts: 1, 'issue-comments': 1, 'campaign-sends': 1 };
  for (const [list, count] of Object.entries(counts)) {
    expect(await rep.list(`/${list}`), list).toHaveLength(count);
  }
});
