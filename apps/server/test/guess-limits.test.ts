import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { GUESS_LIMITS } from '../src/auth/guess-limits';
import { createTeam, PASSWORD, signUp, startTestServer } from './harness';

const { accountFromAddress: NARROW, address: WIDE, windowMinutes } = GUESS_LIMITS;
afterEach(() => void vi.useRealTimers());

async function office(trustProxy?: string[]) {
  const server = await startTestServer({ trustProxy });
  onTestFinished(server.close);
  const signIn = (email: string, password: string, forwardedFor = '192.0.2.1') =>
    fetch(`${server.url}/api/auth/sign-in`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
      body: JSON.stringify({ email, password }),
    });
  const statusOf = async (...args: Parameters<typeof signIn>) => (await signIn(...args)).status;
  return { server, signIn, statusOf, ...(await createTeam(server)) };
}

const atOnce = <T>(count: number, make: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const countOf = (statuses: number[], status: number) => statuses.filter((s) => s === status).length;

test('wrong passwords pause that account at that address, and no colleague', async () => {
  const { rep, otherRep, signIn, statusOf } = await office();
  // No proxy is trusted, so the header changes nothing.
  const statuses = await atOnce(WIDE + 20, (at) => statusOf(rep.email, 'wrong', `192.0.2.${at}`));
  expect([countOf(statuses, 401), countOf(statuses, 429)]).toEqual([NARROW, WIDE + 20 - NARROW]);

  const paused = await signIn(rep.email.toUpperCase(), PASSWORD);
  expect((await paused.json()).message).toMatch(/Try again in \d+ minutes/);
  expect(Number(paused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await statusOf(otherRep.email, PASSWORD)).toBe(200);

  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + windowMinutes * 60_000 });
  expect(await statusOf(rep.email, PASSWORD)).toBe(200);
});

test('right passwords are never counted', async () => {
  const { rep, statusOf } = await office();
  expect(countOf(await atOnce(3 * NARROW, () => statusOf(rep.email, PASSWORD)), 200)).toBe(30);
});

test('behind a proxy, guessing across accounts pauses that address but for its regulars', async () => {
  const { rep, otherRep, statusOf } = await office(['loopback']);
  await statusOf(rep.email, PASSWORD);
  await atOnce(WIDE, (at) => statusOf(`guess${at}@example.com`, 'wrong'));
  expect(await statusOf(otherRep.email, PASSWORD)).toBe(429);
  // Only the address that the proxy added is believed.
  expect(await statusOf(otherRep.email, PASSWORD, '192.0.2.9, 192.0.2.1')).toBe(429);
  expect(await statusOf(otherRep.email, PASSWORD, '192.0.2.2')).toBe(200);
  expect(await statusOf(rep.email, PASSWORD)).toBe(200);
});

test('guesses at many accounts, sent all at once, stop at the address’s limit', async () => {
  const { server, statusOf } = await office();
  const users = await atOnce(WIDE / NARROW + 2, () => signUp(server));
  const statuses = await atOnce(users.length * NARROW, (at) =>
    statusOf(users[at % users.length]!.email, 'wrong'),
  );
  expect(countOf(statuses, 401)).toBe(WIDE);
});

test('a flood of sign-ups does not hold up a sign-in', async () => {
  const { server, rep, statusOf } = await office();
  let signedUp = 0;
  const flood = atOnce(WIDE, () => signUp(server).then(() => signedUp++));
  await expect.poll(() => signedUp, { interval: 5, timeout: 20_000 }).toBeGreaterThan(2);
  expect(await statusOf(rep.email, PASSWORD)).toBe(200);
  expect(signedUp).toBeLessThan(WIDE / 2);
  await flood;
});

test('a member cannot tell another dealership’s invite from a wrong code', async () => {
  const { server, rep } = await office();
  const rival = await createTeam(server);
  const { code: open } = await rival.manager.post('/invites', {});
  const { code: used } = (await rival.manager.list('/invites')).find(({ usedBy }) => usedBy);
  for (const code of [open, used, 'AAAAAA']) {
    expect(await rep.refusal('POST', '/invites/redeem', { code })).toBe('409 already_member');
  }
  expect(await rival.rep.refusal('POST', '/invites/redeem', { code: used })).toBe(
    '409 invite_used',
  );
});

test('guessing across addresses pauses the account but where it has signed in', async () => {
  const { rep, statusOf } = await office(['loopback']);
  await statusOf(rep.email, PASSWORD);
  const statuses = await atOnce(GUESS_LIMITS.account + 20, (at) =>
    statusOf(rep.email, 'wrong', `198.51.100.${at}`),
  );
  expect(countOf(statuses, 429)).toBe(20);
  expect(await statusOf(rep.email, PASSWORD, '192.0.2.2')).toBe(429);
  expect(await statusOf(rep.email, PASSWORD)).toBe(200);
});

test('guesses at invite codes, reset codes and the current password are limited', async () => {
  const { server, manager, rep } = await office();
  const [guesser, joiner] = await atOnce(2, () => signUp(server));
  const newPassword = PASSWORD;
  for (const [path, body] of Object.entries({
    '/invites/redeem': { code: 'AAAAAA' },
    '/auth/reset-password': { email: rep.email, code: 'AAAAAAAA', newPassword },
    '/auth/change-password': { currentPassword: 'wrong', newPassword },
  })) {
    const guess = async () => (await guesser!.send('POST', path, body)).status;
    expect(countOf(await atOnce(NARROW + 3, guess), 429), path).toBe(3);
  }
  const { code } = await manager.post('/invites', {});
  expect((await joiner!.post('/invites/redeem', { code })).member.role).toBe('rep');
});
