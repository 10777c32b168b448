import { describe, expect, test } from 'vitest';
import { clientOf, createTeam, DAY_MS, PASSWORD, serverForFile, signUp } from './harness';

const server = serverForFile({ accessTokenSeconds: 900 });
const anyone = clientOf(server);

const signIn = (email: string, password = PASSWORD) =>
  anyone.post('/auth/sign-in', { email, password });
const refresh = (refreshToken: string) => anyone.post('/auth/refresh', { refreshToken });
const refreshRefusal = (refreshToken: string) =>
  anyone.refusal('POST', '/auth/refresh', { refreshToken });
const meStatus = async (accessToken: string) =>
  (await clientOf(server, accessToken).send('GET', '/me')).status;

describe('signing up and in', () => {
  test('starts without a dealership, and sees no data', async () => {
    const user = await signUp(server);
    expect(await signIn(user.email)).toMatchObject({
      member: null,
      dealership: null,
      expiresIn: 900,
    });
    expect(await user.refusal('GET', '/customers')).toBe('403 no_dealership');
  });

  test('matches e-mail without regard to case or spaces', async () => {
    const { email } = await signUp(server);
    const typed = ` ${email.toUpperCase()} `;
    expect(await meStatus((await signIn(typed)).accessToken)).toBe(200);
    const again = { email: typed, password: PASSWORD, displayName: 'Twin' };
    expect(await anyone.refusal('POST', '/auth/sign-up', again)).toBe('409 email_taken');
  });

  test('refuses a wrong password and an unknown e-mail alike', async () => {
    const { email } = await signUp(server);
    for (const wrong of [
      { email, password: 'not the password' },
      { email: 'no@example.com', password: PASSWORD },
    ]) {
      expect(await anyone.refusal('POST', '/auth/sign-in', wrong)).toBe('401 wrong_credentials');
    }
  });

  test('names each field at fault', async () => {
    const { status, body } = await anyone.send('POST', '/auth/sign-up', {
      email: 'nope',
      password: 'short',
    });
    expect([status, Object.keys(body.fields).sort()]).toEqual([
      422,
      ['displayName', 'email', 'password'],
    ]);
  });

  test('stores neither the password nor the refresh token', async () => {
    const { email, refreshToken } = await signUp(server);
    const stored = await server.db
      .selectFrom('users')
      .innerJoin('sessions', 'userId', 'users.id')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    expect(stored.passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(stored)).not.toContain(refreshToken);
  });
});

describe('tokens', () => {
  test('an access token expires, and a refresh replaces it', async () => {
    const user = await signUp(server);
    await server.later(902_000, async () => {
      expect(await user.refusal('GET', '/me')).toBe('401 unauthorized');
      expect(await meStatus((await refresh(user.refreshToken)).accessToken)).toBe(200);
    });
  });

  test('a missing, altered or unsigned token is refused', async () => {
    const [header, claims, signature] = (await signUp(server)).accessToken.split('.');
    const otherClaims = (await signUp(server)).accessToken.split('.')[1];
    const unsigned = Buffer.from('{"alg":"none","typ":"JWT"}').toString('base64url');
    for (const token of [
      '',
      'x',
      `${header}.${otherClaims}.${signature}`,
      `${unsigned}.${claims}.`,
    ]) {
      expect(await meStatus(token)).toBe(401);
    }
  });

  test('a refresh token stays good until its successor is used', async () => {
    const first = (await signUp(server)).refreshToken;
    const [lost, kept] = await Promise.all([refresh(first), refresh(first)]);
    expect(kept.refreshToken).toBe(lost.refreshToken);
    expect(kept.refreshToken).not.toBe(first);
    await refresh(kept.refreshToken);
    expect(await refreshRefusal(first)).toBe('401 unauthorized');
  });

  test('a sign-in lasts while it is used, and ends after half a year unused', async () => {
    const [used, unused] = [await signUp(server), await signUp(server)];
    const { refreshToken } = await server.later(100 * DAY_MS, () => refresh(used.refreshToken));
    await server.later(200 * DAY_MS, async () => {
      await refresh(refreshToken);
      expect(await refreshRefusal(unused.refreshToken)).toBe('401 unauthorized');
    });
  });

  test('signing out ends that sign-in at once, and no other', async () => {
    const user = await signUp(server);
    const elsewhere = await signIn(user.email);
    await anyone.post('/auth/sign-out', { refreshToken: user.refreshToken });
    expect([await meStatus(user.accessToken), await meStatus(elsewhere.accessToken)]).toEqual([
      401, 200,
    ]);
    expect(await refreshRefusal(user.refreshToken)).toBe('401 unauthorized');
  });
});

describe('passwords', () => {
  const newPassword = 'a different long one';

  test('a change needs the current one, and ends the other sign-ins', async () => {
    const user = await signUp(server);
    const elsewhere = await signIn(user.email);
    const guess = { currentPassword: 'a guess', newPassword };
    expect(await user.refusal('POST', '/auth/change-password', guess)).toBe('422 invalid');
    await user.post('/auth/change-password', { currentPassword: PASSWORD, newPassword });
    expect([await meStatus(user.accessToken), await meStatus(elsewhere.accessToken)]).toEqual([
      200, 401,
    ]);
    await signIn(user.email, newPassword);
    await expect(signIn(user.email)).rejects.toThrow('wrong_credentials');
  });

  test('a manager’s reset code works once, for that member, and ends their sign-ins', async () => {
    const { manager, rep, otherRep } = await createTeam(server);
    const { code } = await manager.post(`/members/${rep.id}/reset-code`);
    const reset = (email: string) =>
      anyone.send('POST', '/auth/reset-password', { email, code: code.toLowerCase(), newPassword });
    expect((await reset(otherRep.email)).status).toBe(422);
    expect((await reset(rep.email)).body.member.id).toBe(rep.id);
    expect(await meStatus(rep.accessToken)).toBe(401);
    expect((await reset(rep.email)).status).toBe(422);
    await signIn(rep.email, newPassword);
  });

  test('a reset code expires, and a new one replaces it', async () => {
    const { manager, rep } = await createTeam(server);
    const issue = async () => (await manager.post(`/members/${rep.id}/reset-code`)).code;
    const [replaced, latest] = [await issue(), await issue()];
    const refusal = (code: string) =>
      anyone.refusal('POST', '/auth/reset-password', { email: rep.email, code, newPassword });
    expect(await refusal(replaced)).toBe('422 invalid');
    expect(await server.later(DAY_MS + 1000, () => refusal(latest))).toBe('422 invalid');
  });

  test('only the member’s own manager issues a reset code', async () => {
    const [{ manager, rep }, rival] = await Promise.all([createTeam(server), createTeam(server)]);
    expect(await rep.refusal('POST', `/members/${manager.id}/reset-code`)).toBe('403 forbidden');
    expect(await rival.manager.refusal('POST', `/members/${rep.id}/reset-code`)).toBe(
      '404 not_found',
    );
  });
});

test('a deactivated member is shut out at once, until reactivated', async () => {
  const { manager, rep } = await createTeam(server);
  await manager.patch(`/members/${rep.id}`, { active: false });
  const refusals = [
    await rep.refusal('GET', '/sync'),
    await rep.refusal('POST', '/dealerships', { name: 'My own' }),
    await refreshRefusal(rep.refreshToken),
    await anyone.refusal('POST', '/auth/sign-in', { email: rep.email, password: PASSWORD }),
  ];
  expect(refusals).toEqual(Array(4).fill('403 member_deactivated'));
  await manager.patch(`/members/${rep.id}`, { active: true });
  expect((await refresh(rep.refreshToken)).member.active).toBe(true);
});
