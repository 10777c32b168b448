import { once } from 'node:events';
import { request } from 'node:http';
import { IMPORT_MAX_BYTES, LIMITS } from '@crm/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createTeam } from './harness';
import { freshSettings, serverProcess } from './process';
import { formWith } from './world';

const HEAP_MB = 160;

/** Sends just over a limit and never ends the body, so only an early refusal can answer. */
async function unfinished(url: string, token: string, type: string, start: string, bytes: number) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': type };
  const sending = request(url, { method: 'POST', headers, agent: false });
  sending.on('error', () => {}).write(start + 'x'.repeat(bytes + 100_000));
  const [reply] = await once(sending, 'response', { signal: AbortSignal.timeout(30_000) });
  sending.destroy();
  return reply.statusCode;
}

const formStart = (field: string) => `--edge\r\ncontent-disposition: form-data; ${field}\r\n\r\n`;

test(`each stated limit is refused by a server with a heap of ${HEAP_MB} MB`, async () => {
  const server = await serverProcess(await freshSettings(), [`--max-old-space-size=${HEAP_MB}`]);
  const { manager, rep, createCustomer, addVisit } = await createTeam(server);
  const customer = await createCustomer();
  const visit = `/visits/${(await addVisit(customer)).id}`;
  const cutShort = (path: string, type: string, start: string, bytes: number) =>
    unfinished(`${server.url}/api${path}`, manager.accessToken, type, start, bytes);

  expect(await cutShort('/tasks', 'application/json', '"', LIMITS.bodyBytes)).toBe(413);
  const form = 'multipart/form-data; boundary=edge';
  for (const [path, bytes] of Object.entries({
    '/files': LIMITS.photoBytes,
    '/sales/import': IMPORT_MAX_BYTES,
    '/customers/import': IMPORT_MAX_BYTES,
  })) {
    for (const field of ['name="file"; filename="a"', 'name="other"; filename="a"', 'name="id"']) {
      expect(await cutShort(path, form, formStart(field), bytes), `${path} ${field}`).toBe(413);
    }
  }

  const rows = `account_no,month,amount\n${'1,2027-01,1\n'.repeat(LIMITS.importRows + 1)}`;
  const { body } = await manager.send('POST', '/sales/import', formWith(rows));
  expect(body.message).toContain('10,000');

  const faults = async (method: string, path: string, content?: object) =>
    Object.keys((await rep.send(method, path, content)).body.fields);
  expect(await faults('POST', '/batch', { calls: Array(400_000).fill(0) })).toContain('calls');
  const issue = { customerId: customer.id, category: 'other', description: 'Dent' };
  const photoIds = Array(400_000).fill(0);
  expect(await faults('POST', '/issues', { ...issue, photoIds })).toContain('photoIds');
  expect(await faults('PATCH', visit, { notes: 'x'.repeat(LIMITS.notes + 1) })).toEqual(['notes']);
  expect(await faults('GET', `/visits?limit=${LIMITS.pageSize + 1}`)).toEqual(['limit']);

  const notes = 'x'.repeat(LIMITS.notes);
  expect((await rep.patch(visit, { notes })).notes).toBe(notes);
});

test('a picture with too many pixels is refused without being decoded', async () => {
  const server = await serverProcess(await freshSettings());
  const { rep } = await createTeam(server);
  const upload = async (side: number) => {
    const create = { width: side, height: side, channels: 3, background: 'white' } as const;
    return rep.send('POST', '/files', formWith(await sharp({ create }).png().toBuffer()));
  };
  expect((await upload(LIMITS.photoPixels)).status).toBe(201);
  const before = server.peakMegabytes();

  // Small as a file, and 108 MB once decoded, in memory that no cap on the heap would hold back.
  expect((await upload(6000)).body.message).toContain('pixels');
  if (before) expect(server.peakMegabytes()).toBeLessThan(before + 30);
});
