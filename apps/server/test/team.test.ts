import { beforeEach, describe, expect, test } from 'vitest';
import { createTeam, DAY_MS, serverForFile, signUp, type Team } from './harness';

const server = serverForFile();
let team: Team;
beforeEach(async () => void (team = await createTeam(server, { timeZone: 'America/Chicago' })));

describe('a dealership', () => {
  test('makes its founder the manager', async () => {
    const { member, dealership } = await team.manager.get('/me');
    expect(dealership).toEqual(team.dealership);
    expect(dealership).toMatchObject({
      name: 'Lakeside Parts',
      timeZone: 'America/Chicago',
      currency: 'USD',
    });
    expect(member).toMatchObject({ role: 'manager', active: true, email: team.manager.email });
    expect(member).toEqual(await team.manager.get(`/members/${member.id}`));
  });

  test('is the only one that its members belong to', async () => {
    const { code } = await (await createTeam(server)).manager.post('/invites', {});
    expect(await team.rep.refusal('POST', '/dealerships', { name: 'Second' })).toBe(
      '409 already_member',
    );
    expect(await team.rep.refusal('POST', '/invites/redeem', { code })).toBe('409 already_member');
    await (await signUp(server)).post('/invites/redeem', { code });
  });

  test('is changed by its managers only', async () => {
    expect(await team.rep.refusal('PATCH', '/dealership', { name: 'Mine' })).toBe('403 forbidden');
    expect(await team.manager.refusal('PATCH', '/dealership', { timeZone: 'Mars' })).toBe(
      '422 invalid',
    );
    const changed = await team.manager.patch('/dealership', { name: 'Lakeside Auto', seq: 0 });
    expect(changed).toEqual({ ...team.dealership, name: 'Lakeside Auto', version: 2 });
  });
});

describe('an invite', () => {
  test('lets one user join in its role, however the code is typed', async () => {
    const { code } = await team.manager.post('/invites', { role: 'manager' });
    const { member } = await (
      await signUp(server)
    ).post('/invites/redeem', { code: ` ${code.toLowerCase()}` });
    expect(member).toMatchObject({ role: 'manager', dealershipId: team.dealership.id });
    expect((await team.manager.list('/invites'))[0]).toMatchObject({ code, usedBy: member.id });

    const again = await (await signUp(server)).send('POST', '/invites/redeem', { code });
    expect([again.status, again.body.message]).toEqual([409, 'Invite already used']);
  });

  test('goes to exactly one of several racing users', async () => {
    const { code } = await team.manager.post('/invites', {});
    const users = await Promise.all([1, 2, 3, 4].map(() => signUp(server)));
    const replies = await Promise.all(
      users.map((user) => user.send('POST', '/invites/redeem', { code })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  test('lasts seven days, and must exist', async () => {
    const user = await signUp(server);
    const { code } = await team.manager.post('/invites', {});
    const refusal = (code: string) => user.refusal('POST', '/invites/redeem', { code });
    expect(await server.later(7 * DAY_MS + 1000, () => refusal(code))).toBe('409 invite_expired');
    expect(await refusal('000000')).toBe('404 invite_not_found');
  });

  test('is made and listed by its dealership’s managers only', async () => {
    expect(await team.rep.refusal('POST', '/invites', {})).toBe('403 forbidden');
    expect(await team.rep.refusal('GET', '/invites')).toBe('403 forbidden');
    const page = await team.manager.get('/invites?limit=1');
    const rest = await team.manager.list(`/invites?cursor=${page.next}`);
    const joined = [...page.items, ...rest].map((invite) => invite.usedBy);
    expect(joined.sort()).toEqual([team.rep.id, team.otherRep.id].sort());
  });
});

describe('a member', () => {
  test('has a target that colleagues do not see', async () => {
    const path = `/members/${team.rep.id}`;
    await team.manager.patch(path, { monthlyTarget: 999_999_999.99 });
    expect(await team.rep.get(path)).toMatchObject({
      monthlyTarget: 999_999_999.99,
      email: team.rep.email,
    });
    expect(await team.otherRep.get(path)).toMatchObject({ monthlyTarget: null, email: null });
  });

  test('who is a rep changes only their own name', async () => {
    const { rep, otherRep } = team;
    expect((await rep.patch(`/members/${rep.id}`, { displayName: 'R. Stone' })).displayName).toBe(
      'R. Stone',
    );
    expect(await rep.refusal('PATCH', `/members/${rep.id}`, { role: 'manager' })).toBe(
      '403 forbidden',
    );
    expect(await rep.refusal('PATCH', `/members/${otherRep.id}`, { displayName: 'X' })).toBe(
      '403 forbidden',
    );
  });

  test('who is the last manager stays one', async () => {
    for (const change of [{ role: 'rep' }, { active: false }]) {
      expect(await team.manager.refusal('PATCH', `/members/${team.manager.id}`, change)).toBe(
        '409 last_manager',
      );
    }
  });

  test('is left as manager when two demote each other at once', async () => {
    const second = await team.addMember('Jo Park', 'manager');
    await Promise.all([
      team.manager.send('PATCH', `/members/${second.id}`, { role: 'rep' }),
      second.send('PATCH', `/members/${team.manager.id}`, { role: 'rep' }),
    ]);
    expect(await team.rep.list('/members?role=manager')).toHaveLength(1);
  });
});
