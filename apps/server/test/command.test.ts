import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { version } from '../../../package.json';
import { fromSource } from '../../../scripts/support/server-process';
import { runCommand } from '../src/cli/run';
import { clientOf, createTeam, PASSWORD, SHOP, signUp } from './harness';
import { freshSettings, serverProcess } from './process';

function command(args: string[], env: NodeJS.ProcessEnv) {
  return new Promise<{ code: unknown; out: string; errors: string }>((resolve) => {
    execFile(process.execPath, [...fromSource, ...args], { env }, (error, out, errors) =>
      resolve({ code: error?.code ?? 0, out, errors }),
    );
  });
}

test('--version and --help work whatever the settings', async () => {
  const print = vi.spyOn(console, 'log').mockImplementation(() => {});
  await runCommand(['--version'], { PORT: 'wrong' });
  await runCommand(['backup', '--help'], { PORT: 'wrong' });
  expect(print.mock.calls).toEqual([[version], [expect.stringContaining('reset-password EMAIL')]]);
  print.mockRestore();
});

test.each([
  [[], { PORT: '80a' }, /^PORT must be/],
  [[], { PORT: '70000' }, /^PORT must be/],
  [[], { DATABASE_URL: 'mysql://me:hunter2@localhost/crm' }, /^DATABASE_URL must(?!.*hunter2)/],
  [[], { TRUST_PROXY: 'true' }, /^TRUST_PROXY must/],
  [[], { LOG_LEVEL: 'loud' }, /^LOG_LEVEL must/],
  [['bakup'], {}, /no command "bakup"/],
  [['--port=1'], {}, /no option --port/],
  [['restore'], {}, /restore FILE$/],
])('%j with %j is refused by name', async (args, settings, message) => {
  await expect(runCommand(args, settings)).rejects.toThrow(message);
});

test('a port in use and an unusable data folder each get one line', async () => {
  const settings = await freshSettings();
  const { port } = new URL((await serverProcess(settings)).url);
  expect(await command([], { ...settings, PORT: port })).toEqual({
    code: 1,
    out: '',
    errors: `Port ${port} is already in use. Set PORT to another.\n`,
  });

  // Not even root can make a folder inside a file.
  const file = join(settings.DATA_DIR!, 'file');
  await writeFile(file, '');
  const blocked = { ...settings, DATA_DIR: join(file, 'data'), DATABASE_URL: undefined };
  expect(await command([], blocked)).toMatchObject({
    code: 1,
    errors: expect.stringMatching(/^Cannot write to the data folder .*\n$/),
  });
});

test('reset-password and backup work beside a running server', async () => {
  const settings = await freshSettings();
  const server = await serverProcess(settings);
  const user = await signUp(server);
  const { out } = await command(['reset-password', user.email.toUpperCase()], settings);
  const password = out.trim().split(' ').at(-1);
  expect(await user.refusal('GET', '/me')).toBe('401 unauthorized');
  await clientOf(server).post('/auth/sign-in', { email: user.email, password });

  const file = join(settings.DATA_DIR!, 'copy.sqlite');
  expect((await command(['backup', file], settings)).out).toBe(`Backed up to ${file}.\n`);
  expect(await command(['restore', file], settings)).toMatchObject({ code: 1 });
});

test('the log is JSON without tokens, passwords, notes, positions or search text', async () => {
  const server = await serverProcess({ ...(await freshSettings()), LOG_LEVEL: 'info' });
  const { rep, createCustomer, addVisit } = await createTeam(server);
  const visit = `/visits/${(await addVisit(await createCustomer())).id}`;
  await rep.patch(visit, { status: 'in_progress', checkInLat: SHOP.lat, checkInLng: SHOP.lng });
  await rep.patch(visit, { notes: 'Zanzibar' });
  await rep.send('PATCH', visit, { notes: ['Zanzibar'] });
  for (const path of ['/customers?q=Zanzibar', '/Zanzibar', '/visits/%zzZanzibar']) {
    await rep.send('GET', path);
  }
  await server.stop();

  const log = server.output();
  const secrets = [PASSWORD, rep.accessToken, rep.refreshToken, rep.email, 'Zanzibar', SHOP.lat];
  for (const secret of secrets) expect(log).not.toContain(String(secret));
  const lines = log.split('\n').filter((line) => line && !line.includes('is running at'));
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: 'PATCH', route: '/api/visits/:id', status: 422 }),
  );
});

// Windows has no signal that a process can catch.
test.skipIf(process.platform === 'win32')('a stop lets the request under way finish', async () => {
  const server = await serverProcess(await freshSettings());
  const { email, password } = await signUp(server);
  const slow = request(`${server.url}/api/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(slow, 'continue');
  const stopped = server.stop();
  const isListening = () =>
    fetch(`${server.url}/api/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(isListening, { timeout: 30_000 }).toBe(false);
  slow.end(JSON.stringify({ email, password }));
  const [reply] = await once(slow, 'response');
  expect(reply.resume().statusCode).toBe(200);
  expect(await stopped).toBe(0);
});
