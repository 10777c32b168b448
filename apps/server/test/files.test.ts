import { randomUUID } from 'node:crypto';
import { LIMITS } from '@crm/domain';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { createTeam, serverForFile, type Account, type Team } from './harness';

const server = serverForFile();
let team: Team;
let customer: any;

beforeEach(async () => {
  team = await createTeam(server);
  customer = await team.createCustomer();
});

const picture = (format: 'jpeg' | 'png' | 'webp' | 'gif' = 'jpeg', width = 40) =>
  sharp({ create: { width, height: 30, channels: 3, background: 'teal' } })
    .toFormat(format)
    .toBuffer();

function form(bytes: Buffer, id?: string) {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  if (id) body.append('id', id);
  return body;
}

const upload = async (account: Account, id?: string) =>
  (await account.post('/files', form(await picture(), id))).id;
const issueWith = (photoIds: string[]) => ({
  customerId: customer.id,
  category: 'damaged',
  description: 'Dent',
  photoIds,
});

async function readers(id: string) {
  const accounts = [team.rep, team.otherRep, team.manager];
  const replies = await Promise.all(accounts.map((account) => account.send('GET', `/files/${id}`)));
  return accounts.filter((_, at) => replies[at]!.status === 200);
}

test.each(['jpeg', 'png', 'webp'] as const)(
  'a %s comes back as sent, typed by its content',
  async (format) => {
    const bytes = await picture(format, LIMITS.photoPixels);
    const { id } = await team.rep.post('/files', form(bytes));
    const { body, headers } = await team.rep.send('GET', `/files/${id}`);
    expect([headers.get('content-type'), body.equals(bytes)]).toEqual([`image/${format}`, true]);
  },
);

test('anything else is refused', async () => {
  const refusal = (body: unknown) => team.rep.refusal('POST', '/files', body);
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const bytes of [
    Buffer.alloc(0),
    Buffer.from('text'),
    svg,
    await picture('gif'),
    await picture('png', 1601),
  ]) {
    expect(await refusal(form(bytes))).toBe('422 invalid');
  }
  expect(await refusal(form(await picture(), 'seven'))).toBe('422 invalid');
  expect(await refusal(form(Buffer.alloc(LIMITS.photoBytes + 1)))).toBe('413 too_large');
  expect(await refusal(new FormData())).toMatch(/^4\d\d invalid/);
  expect(await refusal({ file: 'x' })).toBe('400 invalid');
});

test('its uploader may repeat an upload, which changes nothing', async () => {
  const id = await upload(team.rep, randomUUID());
  expect(await team.rep.post('/files', form(await picture('png'), id))).toEqual({ id });
  expect((await team.rep.send('GET', `/files/${id}`)).headers.get('content-type')).toBe(
    'image/jpeg',
  );
  expect(await team.otherRep.refusal('POST', '/files', form(await picture(), id))).toBe(
    '409 id_taken',
  );
});

test('a file is read by those who see a record that uses it', async () => {
  const id = await upload(team.rep);
  expect(await readers(id)).toEqual([team.rep]);
  const issue = await team.rep.post('/issues', { ...issueWith([id]), assigneeId: team.manager.id });
  expect(await readers(id)).toEqual([team.rep, team.manager]);
  await team.manager.patch(`/customers/${customer.id}`, { assignedRepId: team.otherRep.id });
  expect(await readers(id)).toEqual([team.otherRep, team.manager]);
  await team.manager.patch(`/issues/${issue.id}`, { photoIds: [] });
  expect(await readers(id)).toEqual([team.rep]);
});

test('a campaign’s image is for the whole dealership, and no other', async () => {
  const imageId = await upload(team.manager);
  await team.addCampaign({ imageId });
  expect(await readers(imageId)).toHaveLength(3);
  expect(await (await createTeam(server)).manager.refusal('GET', `/files/${imageId}`)).toBe(
    '404 not_found',
  );
});

test('only its uploader attaches a file, though others may keep it attached', async () => {
  const [theirs, mine] = [await upload(team.manager), await upload(team.rep)];
  expect(await team.rep.refusal('POST', '/issues', issueWith([theirs]))).toBe('422 invalid');
  expect(await team.rep.list('/issues')).toEqual([]);
  const path = `/issues/${(await team.rep.post('/issues', issueWith([mine]))).id}`;
  await team.manager.patch(path, { photoIds: [mine, theirs] });
  expect((await team.rep.get(path)).photoIds).toEqual([mine, theirs]);
});

test('an id named before its upload is kept for whoever named it', async () => {
  const id = randomUUID();
  await team.rep.post('/issues', issueWith([id]));
  expect(await readers(id)).toEqual([]);
  expect(await team.otherRep.refusal('POST', '/files', form(await picture(), id))).toBe(
    '409 id_taken',
  );
  await upload(team.rep, id);
  expect(await readers(id)).toEqual([team.rep, team.manager]);
});
