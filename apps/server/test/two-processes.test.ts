import { expect, test } from 'vitest';
import { clientOf, createTeam, ON_POSTGRES, signUp, type Reply } from './harness';
import { freshSettings, serverProcess } from './process';

const RACERS = 8;

test.runIf(ON_POSTGRES)('two servers started at once let one racer win each race', async () => {
  const settings = await freshSettings();
  const servers = await Promise.all([serverProcess(settings), serverProcess(settings)]);
  const team = await createTeam(servers[0]);
  const each = <T>(make: (index: number) => Promise<T>) =>
    Promise.all(Array.from({ length: RACERS }, (_, index) => make(index)));
  const via = (index: number, { accessToken }: { accessToken: string }) =>
    clientOf(servers[index % 2]!, accessToken);
  const expectOneWinner = async (refusal: string, race: (index: number) => Promise<Reply>) => {
    const losers = (await each(race)).filter(({ status }) => status >= 300);
    expect(losers.map(({ body }) => body.code)).toEqual(Array(RACERS - 1).fill(refusal));
  };

  const { code } = await team.manager.post('/invites', {});
  const users = await each(() => signUp(servers[1]));
  await expectOneWinner('invite_used', (at) =>
    via(at, users[at]!).send('POST', '/invites/redeem', { code }),
  );

  const customer = await team.createCustomer();
  const visits = await each(() => team.addVisit(customer));
  await expectOneWinner('visit_in_progress', (at) =>
    via(at, team.rep).send('PATCH', `/visits/${visits[at].id}`, { status: 'in_progress' }),
  );

  const shop = { name: 'Twin', type: 'collision', accountNo: 'A-1' };
  await expectOneWinner('account_no_taken', (at) =>
    via(at, team.manager).send('POST', '/customers', shop),
  );

  const once = { ...shop, accountNo: 'A-2' };
  const repeats = await each((at) => via(at, team.manager).post('/customers', once, 'one-key'));
  expect(new Set(repeats.map(({ id }) => id)).size).toBe(1);
});
