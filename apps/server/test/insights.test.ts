import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { createTeam, DAY_MS, serverForFile, type Account } from './harness';
import { csv, sendFile } from './importing';

// A Monday the 1st in UTC and to its east, and still Sunday the 28th in the Americas.
const NOW = Date.parse('2027-03-01T02:00:00Z');
let clock = NOW;
const server = serverForFile({ clock: () => new Date(clock) });

beforeEach(() => {
  clock = NOW;
});

const importSales = (manager: Account, rows: string[]) =>
  sendFile(manager, '/sales/import', csv('account_no,month,amount', ...rows));

function draw<Value>(arbitrary: fc.Arbitrary<Value>, count: number, seed: number): Value[] {
  return fc.sample(fc.noBias(arbitrary), { numRuns: count, seed });
}

/** A dealership filled at random through the API, and a plain list of what went into it. */
async function randomDealership(timeZone: string, seed: number) {
  const team = await createTeam(server, { timeZone });
  const { manager, rep, otherRep } = team;
  const leaver = await team.addMember('Lou Grant');
  const targets = new Map([
    [rep.id, 25_000.5],
    [leaver.id, 900],
  ]);
  for (const [id, monthlyTarget] of targets)
    await manager.patch(`/members/${id}`, { monthlyTarget });

  const holders = [rep, otherRep, leaver, manager, null];
  const shops = [];
  for (let no = 0; no < 20; no++) {
    const holder = holders[no % holders.length];
    const fields = { name: `Shop ${no}`, assignedRepId: holder?.id ?? null };
    shops.push({ ...(await team.createCustomer(fields)), visitor: holder ?? manager });
  }
  const shop = fc.integer({ min: 0, max: shops.length - 1 }).map((no) => shops[no]);

  const month = fc.constantFrom('2026-01', '2026-02', '2026-03', '2027-01', '2027-02', '2027-03');
  const cents = fc.integer({ min: -200_000, max: 2_000_000 });
  const rows = draw(fc.record({ shop, month, cents }), 200, seed);
  await importSales(
    manager,
    rows.map((row) => `${row.shop.accountNo},${row.month},${(row.cents / 100).toFixed(2)}`),
  );
  const sales = [...new Map(rows.map((row) => [row.shop.id + row.month, row])).values()];

  // Most fall within hours of where a week or a month begins.
  const at = fc
    .tuple(fc.constantFrom(0.6, 7, 28, 3), fc.integer({ min: -56, max: 56 }))
    .map(([days, quarters]) => NOW - days * DAY_MS + quarters * 900_000);
  const outcome = fc.constantFrom('productive', 'productive', 'no_contact', null);
  const visits = draw(fc.record({ shop, at, outcome }), 70, seed);
  for (const { shop, at, outcome } of visits) {
    const scheduledAt = new Date(at - 9 * DAY_MS).toISOString();
    const path = `/visits/${(await team.addVisit(shop, { repId: shop.visitor.id, scheduledAt })).id}`;
    if (!outcome) continue;
    const checkInAt = new Date(at).toISOString();
    await shop.visitor.patch(path, { status: 'in_progress', checkInAt });
    await shop.visitor.patch(path, { status: 'completed', outcome, checkOutAt: checkInAt });
  }

  const [steps, hoursOld] = [fc.integer({ min: 0, max: 3 }), fc.integer({ min: 0, max: 900 })];
  const issues = draw(fc.record({ shop, steps, hoursOld, mine: fc.boolean() }), 25, seed).map(
    (issue) => ({ ...issue, assigneeId: issue.mine ? manager.id : issue.shop.visitor.id }),
  );
  for (const { shop, steps, hoursOld, assigneeId } of issues) {
    clock = NOW - hoursOld * 3_600_000;
    const { id } = await team.addIssue(shop, { assigneeId });
    for (const status of ['in_progress', 'resolved', 'closed'].slice(0, steps)) {
      await manager.patch(`/issues/${id}`, { status });
    }
  }
  clock = NOW;

  await manager.patch(`/members/${leaver.id}`, { active: false });
  await manager.patch(`/customers/${shops[0].id}`, { assignedRepId: otherRep.id });
  shops[0].assignedRepId = otherRep.id;
  return { team, leaver, target: targets.get(rep.id)!, sales, visits, issues };
}

const near = (value: number) => (Number.isFinite(value) ? expect.closeTo(value, 6) : null);

test.each([
  ['America/Los_Angeles', '2027-02', '2027-02-22', 11],
  ['Asia/Kathmandu', '2027-03', '2027-03-01', 12],
  ['Pacific/Kiritimati', '2027-03', '2027-03-01', 13],
])('figures match a plain calculation, in %s', async (timeZone, thisMonth, monday, seed) => {
  const { team, leaver, target, sales, visits, issues } = await randomDealership(timeZone, seed);
  const { manager, rep, otherRep } = team;
  const dayOf = (at: number) => new Date(at).toLocaleDateString('en-CA', { timeZone });

  function expected(month: string, counts: (memberId: string | null) => boolean) {
    const centsIn = (wanted: string) =>
      sales
        .filter((sale) => sale.month === wanted && counts(sale.shop.assignedRepId))
        .reduce((sum, sale) => sum + sale.cents, 0);
    const [now, then] = [centsIn(month), centsIn(month.replace('2027', '2026'))];
    const done = visits.filter((visit) => visit.outcome && counts(visit.shop.visitor.id));
    const inMonth = done.filter((visit) => dayOf(visit.at).startsWith(month));
    const productive = inMonth.filter((visit) => visit.outcome === 'productive');
    const open = issues.filter((issue) => issue.steps < 2 && counts(issue.assigneeId));
    const hours = open.reduce((sum, issue) => sum + issue.hoursOld, 0);
    return {
      sales: now / 100,
      salesLastYear: then / 100,
      growthPercent: then > 0 ? near((now / then - 1) * 100) : null,
      visitsThisWeek: done.filter((visit) => dayOf(visit.at) >= monday).length,
      completedVisits: inMonth.length,
      productiveVisits: productive.length,
      productivePercent: near((productive.length / inMonth.length) * 100),
      openIssues: open.length,
      averageIssueAgeDays: near(hours / 24 / open.length),
    };
  }

  expect(await manager.get('/insights')).toMatchObject({ month: thisMonth });
  for (const month of ['2027-01', '2027-02', '2027-03']) {
    const of = (member: Account) => expected(month, (id) => id === member.id);
    const toTarget = { target, attainmentPercent: near((of(rep).sales / target) * 100) };
    const rowOf = (member: Account) => ({
      ...of(member),
      ...(member === rep ? toTarget : { target: null, attainmentPercent: null }),
    });

    const insights = await manager.get(`/insights?month=${month}`);
    expect(insights.totals).toEqual({ ...expected(month, () => true), ...toTarget });
    expect(insights.reps).toMatchObject([
      ...[rep, otherRep, manager]
        .map((member) => ({ memberId: member.id, name: member.displayName, ...rowOf(member) }))
        .sort((a, b) => b.sales - a.sales),
      { name: 'Unassigned', ...expected(month, (id) => id === null || id === leaver.id) },
    ]);
    expect(insights.topCustomers).toEqual(
      sales
        .filter((sale) => sale.month === month && sale.cents > 0)
        .sort((a, b) => b.cents - a.cents)
        .slice(0, 10)
        .map(({ shop, cents }) => ({ customerId: shop.id, name: shop.name, sales: cents / 100 })),
    );

    for (const member of [rep, otherRep]) {
      const { totals, reps, topCustomers } = await member.get(`/insights?month=${month}`);
      expect([totals, reps, topCustomers]).toEqual([rowOf(member), [], []]);
    }
  }
});

test('a rep without sales has no figures, whatever colleagues have sold', async () => {
  const team = await createTeam(server);
  const shop = await team.createCustomer();
  expect(await team.manager.get('/insights')).toMatchObject({ latestSalesMonth: null });
  await importSales(team.manager, [`${shop.accountNo},2027-02,50`]);

  expect(await team.rep.get('/insights')).toMatchObject({
    latestSalesMonth: '2027-02',
    lastImportAt: new Date(NOW).toISOString(),
  });
  expect(await team.otherRep.get('/insights?month=2027-02')).toMatchObject({
    latestSalesMonth: null,
    totals: { sales: 0, growthPercent: null, productivePercent: null, averageIssueAgeDays: null },
  });
  const path = `/insights/customers/${shop.id}`;
  const { manager: stranger } = await createTeam(server);
  for (const outsider of [team.otherRep, stranger]) {
    expect(await outsider.refusal('GET', path)).toBe('404 not_found');
  }
  expect(await team.rep.refusal('GET', '/insights?month=2027-13')).toBe('422 invalid');
});

test('a customer has twelve months of sales, and growth only over a positive base', async () => {
  const team = await createTeam(server, { timeZone: 'America/Chicago' });
  const { id, accountNo } = await team.createCustomer();
  async function after(...rows: string[]) {
    await importSales(
      team.manager,
      rows.map((row) => `${accountNo},${row}`),
    );
    return team.rep.get(`/insights/customers/${id}`);
  }

  const figures = await after('2027-02,1000', '2026-03,-5.25', '2027-03,77');
  expect(figures).toMatchObject({ month: '2027-02', sales: 1000, growthPercent: null });
  expect(figures.months[0].month).toBe('2026-03');
  expect(figures.months.map(({ sales }) => sales)).toEqual([-5.25, ...Array(10).fill(0), 1000]);
  expect(await after('2026-02,-40')).toMatchObject({ growthPercent: null });
  expect(await after('2026-02,800')).toMatchObject({ salesLastYear: 800, growthPercent: 25 });
});
