import { expect, test } from 'vitest';
import { createTeam, serverForFile } from '../../../server/test/harness';
import first from './fixtures/phone-0.1.0.json';
import second from './fixtures/phone-0.2.0.json';
import { openApp, overHttp, Phone, smallPhoto } from './support';
import { titlesOf } from './support/scene';

const server = serverForFile();

// A sign-in, queue and drafts as each release left them. Never regenerate one: migrate what it holds.
const PHONES = Object.entries({
  '0.1.0': { ...first, writes: 13 },
  // Its queued notes have been attempted, so the draft becomes a write of its own.
  '0.2.0': { ...second, writes: 14 },
});

test.each(PHONES)('a phone of %s opens whole, and its work arrives', async (_, released) => {
  const { ids, storage, writes } = released;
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
  expect([app.waiting.length, app.state.sync.unreadableWrites]).toEqual([writes, 0]);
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
