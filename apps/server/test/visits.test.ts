import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTeam, daysFromNow, serverForFile, SHOP, type Team } from './harness';

const server = serverForFile();
let team: Team;
let customer: any;
let visit: any;
let path: string;

beforeEach(async () => {
  team = await createTeam(server);
  customer = await team.createCustomer();
  visit = await team.addVisit(customer);
  path = `/visits/${visit.id}`;
});

const CHECK_IN = { status: 'in_progress' };
const CHECK_OUT = { status: 'completed', outcome: 'productive' };
const twoKmAway = { checkInLat: SHOP.lat + 2000 / 111_195, checkInLng: SHOP.lng };

/** Also proves that the reply is what was stored. */
async function change(body: object) {
  const changed = await team.rep.patch(path, body);
  expect(await team.rep.get(path)).toEqual(changed);
  return changed;
}

describe('a visit', () => {
  test('goes from planned through a far check-in to completed', async () => {
    expect(await team.rep.get(path)).toEqual(visit);
    expect(await team.rep.refusal('PATCH', path, CHECK_OUT)).toBe('409 wrong_status');
    const started = await change({ ...CHECK_IN, ...twoKmAway, checkInMocked: true });
    expect(started).toMatchObject({ ...twoKmAway, checkInDistanceM: 2000, version: 2 });
    expect(await team.rep.refusal('PATCH', path, { status: 'completed' })).toBe('422 invalid');
    const { checkOutAt } = await change(CHECK_OUT);
    expect((await team.rep.get(`/customers/${customer.id}`)).lastVisitAt).toBe(checkOutAt);
    expect(await team.rep.refusal('DELETE', path)).toBe('409 wrong_status');
  });

  test('starts without a location, and takes one later, once', async () => {
    const started = await change({ ...CHECK_IN, checkInNoFixReason: 'denied' });
    expect(started).toMatchObject({
      checkInLat: null,
      checkInDistanceM: null,
      checkInNoFixReason: 'denied',
    });
    await change(CHECK_OUT);
    expect(await change(twoKmAway)).toMatchObject({
      checkInDistanceM: 2000,
      checkInNoFixReason: null,
    });
    expect(await team.rep.refusal('PATCH', path, twoKmAway)).toBe('409 location_recorded');
  });

  test('is its rep’s only one in progress, also in a race, and the refusal names it', async () => {
    const visits = [visit, await team.addVisit(customer), await team.addVisit(customer)];
    const replies = await Promise.all(
      visits.map(({ id }) => team.rep.send('PATCH', `/visits/${id}`, CHECK_IN)),
    );
    const [won, ...lost] = replies.sort((a, b) => a.status - b.status);
    const refusal = { status: 409, body: { code: 'visit_in_progress', visitId: won!.body.id } };
    expect(lost).toMatchObject([refusal, refusal]);
  });

  test('is cloned under the phone’s id when rescheduled, or not changed at all', async () => {
    const next = { id: randomUUID(), scheduledAt: daysFromNow(7) };
    const clash = { status: 'cancelled', next: { ...next, id: visit.id } };
    expect(await team.rep.refusal('PATCH', path, clash)).toBe('409 id_taken');
    expect((await change({ status: 'cancelled', next })).version).toBe(2);
    expect(await team.rep.get(`/visits/${next.id}`)).toMatchObject({ ...next, status: 'planned' });
  });

  test('is started only by its rep, but may be closed by a manager', async () => {
    expect(await team.manager.refusal('PATCH', path, CHECK_IN)).toBe('403 forbidden');
    await change(CHECK_IN);
    expect((await team.manager.patch(path, CHECK_OUT)).closedBy).toBe(team.manager.id);
  });

  test('ignores fields that the server owns', async () => {
    const owned = { version: 99, deleted: true, dealershipId: randomUUID(), closedBy: team.rep.id };
    expect(await change({ purpose: 'Returns', ...owned })).toEqual({
      ...visit,
      purpose: 'Returns',
      version: 2,
    });
  });
});

describe('notes', () => {
  test('are stored as typed', async () => {
    const notes = `  Robert'); drop table visits;-- <b>🔧</b> "ñ" \\ %_\r\n${'字'.repeat(19_000)}`;
    expect((await change({ notes })).notes).toBe(notes);
  });

  test('from two devices keep both sides’ words', async () => {
    const baseNotes = 'Met the owner.';
    await change({ notes: baseNotes });
    await change({ baseNotes, notes: `${baseNotes} Wants a quote.` });
    const { notes } = await change({ baseNotes, notes: `${baseNotes} Bay two is closed.` });
    expect(notes).toContain('Wants a quote.');
    expect(notes).toContain('Bay two is closed.');
  });
});

describe.each([
  ['cancelled', () => team.manager.patch(path, { status: 'cancelled' })],
  ['deleted', () => team.manager.delete(path)],
  [
    'reassigned',
    () =>
      team.manager.patch(`/customers/${customer.id}`, {
        assignedRepId: team.otherRep.id,
        moveOpenItems: true,
      }),
  ],
])('a visit %s while the phone was offline', (workedAfter, takeAway) => {
  test('takes the rep’s work, is marked, and returns to their phone', async () => {
    await takeAway();
    const { cursor } = await team.rep.get('/sync');
    await change({ ...CHECK_IN, baseVersion: visit.version });
    await change({ notes: 'Still went' });
    const done = await change(CHECK_OUT);
    expect(done).toMatchObject({
      workedAfter,
      repId: team.rep.id,
      notes: 'Still went',
      deleted: false,
    });
    expect((await team.rep.get(`/sync?cursor=${cursor}`)).records.visits).toEqual([done]);
  });

  test('refuses a phone that knew', async () => {
    await takeAway();
    const { status } = await team.rep.send('PATCH', path, {
      ...CHECK_IN,
      baseVersion: visit.version + 1,
    });
    expect(status).toBe(workedAfter === 'cancelled' ? 409 : 404);
  });
});
