import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { answerNow, lastNotes, matching, noteOf, runCall, type Call } from '../src';

const NOON = '2027-03-01T12:00:00.000Z';
const minutesFromNoon = (minutes: number) =>
  new Date(Date.parse(NOON) + minutes * 60_000).toISOString();

/** A rep with a shop at 0°, 0° and a planned visit there. */
function territory() {
  const dealershipId = randomUUID();
  const member = (role: string) => ({ id: randomUUID(), dealershipId, role, active: true });
  const [rep, manager] = [member('rep'), member('manager')];
  const records = new Map<string, any>([rep, manager].map((each) => [`members/${each.id}`, each]));
  const all = (collection: string) =>
    [...records].filter(([key]) => key.startsWith(`${collection}/`)).map(([, record]) => record);

  function send(actor: any, method: Call['method'], path: string, body?: Call['body']): any {
    const context = { actor, now: NOON, today: () => '2027-03-01', newId: randomUUID };
    const { record, changes } = answerNow(runCall({ method, path, body }, context), (read) =>
      matching(all(read.collection), read),
    );
    for (const { collection, id, after } of changes) records.set(`${collection}/${id}`, after);
    return record;
  }
  const shop = { name: 'Harbor', type: 'collision', accountNo: '1', lat: 0, lng: 0 };
  const customerId = send(rep, 'POST', '/customers', shop).id;
  function plan() {
    const { id } = send(rep, 'POST', '/visits', { customerId, scheduledAt: NOON });
    return (body: Call['body'], actor = rep) => send(actor, 'PATCH', `/visits/${id}`, body);
  }
  return { rep, manager, all, send, plan, patch: plan() };
}

const START = { status: 'in_progress' };
const FINISH = { status: 'completed', outcome: 'productive' };

describe('checking in', () => {
  test('keeps the time of the tap beside the time received, and marks a clock that is ahead', () => {
    const early = territory().patch({ ...START, checkInAt: minutesFromNoon(-90) });
    expect(early).toMatchObject({ checkInAt: minutesFromNoon(-90), checkInReceivedAt: NOON });
    const marked = (minutes: number) =>
      territory().patch({ ...START, checkInAt: minutesFromNoon(minutes) }).clockAhead;
    expect([marked(5), marked(6)]).toEqual([false, true]);
  });

  test('takes a fix in place of a reason, even after check-out, but never a second one', () => {
    const { patch } = territory();
    patch({ ...START, checkInNoFixReason: 'prompt_unanswered' });
    patch(FINISH);
    expect(patch({ checkInLat: 0, checkInLng: 0, checkInAccuracyM: 4.2 })).toMatchObject({
      checkInDistanceM: 0,
      checkInAccuracyM: 5,
      checkInNoFixReason: null,
    });
    expect(() => patch({ checkInLat: 1, checkInLng: 1 })).toThrow('already has its location');
    expect(() => patch({ checkInNoFixReason: 'denied' })).toThrow('already has its location');
  });

  test('refuses half a position, a fix with no check-in, and a second check-in', () => {
    const { patch, plan } = territory();
    expect(() => patch({ ...START, checkInLat: 0 })).toThrow('both latitude and longitude');
    expect(() => patch({ checkInLat: 0, checkInLng: 0 })).toThrow('has not been checked in');
    patch(START);
    expect(() => patch(START)).toThrow('already in progress');
    expect(() => plan()(START)).toThrow('still checked in at Harbor');
  });

  test('keeps its distance when the pin moves', () => {
    const { patch, send, rep, all } = territory();
    const { customerId } = patch({ ...START, checkInLat: 0.018, checkInLng: 0 });
    send(rep, 'PATCH', `/customers/${customerId}`, { lat: 0.018, lng: 0 });
    expect(all('visits')[0].checkInDistanceM).toBe(2002);
  });
});

describe('checking out', () => {
  test('needs a check-in and an outcome', () => {
    const { patch } = territory();
    expect(() => patch(FINISH)).toThrow('has not been checked in');
    patch(START);
    expect(() => patch({ status: 'completed' })).toThrow('Choose an outcome');
  });

  test('moves the last visit neither backwards nor into the future', () => {
    const { plan, all } = territory();
    const lastVisitAfter = (minutes: number) => {
      const patch = plan();
      patch(START);
      patch({ ...FINISH, checkOutAt: minutesFromNoon(minutes) });
      return all('customers')[0].lastVisitAt;
    };
    expect([-10, -60, 60].map(lastVisitAfter)).toEqual([-10, -10, 0].map(minutesFromNoon));
  });
});

describe('notes', () => {
  test('are the rep’s alone to write, and only a real change counts as an edit', () => {
    const { patch, manager } = territory();
    const editedAt = minutesFromNoon(-5);
    expect(patch({ notes: 'Pads', editedAt }).notesEditedAt).toBe(editedAt);
    expect(patch({ notes: 'Pads' }).notesEditedAt).toBe(editedAt);
    expect(() => patch({ notes: 'Mine' }, manager)).toThrow('Only the visit’s rep');
  });

  test('hold 20,000 characters, counting an emoji once', () => {
    const { patch } = territory();
    expect(patch({ notes: '🔧'.repeat(20_000) }).notes).toHaveLength(40_000);
    expect(() => patch({ notes: 'a'.repeat(20_001) })).toThrow('at most 20,000');
  });

  test('the last three are the newest that say anything, by check-in where there was one', () => {
    const visit = (notes: string, planned: number, checkedIn?: number) => ({
      id: notes,
      customerId: 'shop',
      repId: 'rep',
      notes,
      outcome: null,
      scheduledAt: minutesFromNoon(planned),
      checkInAt: checkedIn === undefined ? null : minutesFromNoon(checkedIn),
    });
    const visits = [visit('a', 1), visit('b', 2), visit(' \n', 9), visit('c', 3), visit('d', 0, 5)];
    expect(lastNotes(visits.map(noteOf)).map(({ text }) => text)).toEqual(['d', 'c', 'b']);
  });
});
