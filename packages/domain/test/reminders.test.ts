import { afterEach, describe, expect, it, vi } from 'vitest';
import { planReminders, type Task, type Visit } from '../src';

const ME = 'me';
const NOW = '2027-03-10T12:00:00.000Z';

const visit = (scheduledAt: string, fields: Partial<Visit> = {}) =>
  ({ id: scheduledAt, repId: ME, status: 'planned', scheduledAt, ...fields }) as Visit;
const task = (dueDate: string, fields: Partial<Task> = {}) =>
  ({ id: dueDate, assigneeId: ME, status: 'open', dueDate, ...fields }) as Task;
const times = (visits: Visit[], tasks: Task[] = []) =>
  planReminders({ visits, tasks }, ME, NOW).map(({ at }) => at);

afterEach(() => vi.unstubAllEnvs());

describe('planReminders', () => {
  it('reminds 30 minutes before a visit', () => {
    const record = visit('2027-03-11T00:10:00.000Z');
    expect(planReminders({ visits: [record], tasks: [] }, ME, NOW)).toEqual([
      { at: '2027-03-10T23:40:00.000Z', about: 'visits', record },
    ]);
  });

  it.each([
    ['America/Chicago', '2027-03-13', '2027-03-13T14:00:00.000Z'],
    ['America/Chicago', '2027-03-14', '2027-03-14T13:00:00.000Z'],
    ['Pacific/Kiritimati', '2027-03-14', '2027-03-13T18:00:00.000Z'],
    ['Pacific/Pago_Pago', '2027-03-14', '2027-03-14T19:00:00.000Z'],
  ])('reminds at 8:00 in %s of a task due on %s', (zone, dueDate, at) => {
    vi.stubEnv('TZ', zone);
    expect(times([], [task(dueDate)])).toEqual([at]);
  });

  it('leaves out what is someone else’s, begun, finished or cancelled', () => {
    const at = '2027-03-12T10:00:00.000Z';
    const statuses = ['in_progress', 'completed', 'cancelled'] as const;
    const visits = [
      visit(at, { repId: 'other' }),
      ...statuses.map((status) => visit(at, { status })),
    ];
    const tasks = [
      task('2027-03-12', { assigneeId: 'other' }),
      task('2027-03-12', { status: 'done' }),
    ];
    expect(times(visits, tasks)).toEqual([]);
  });

  it('does not repeat a reminder whose time has come', () => {
    vi.stubEnv('TZ', 'UTC');
    const visits = ['12:10', '12:30', '12:31'].map((time) => visit(`2027-03-10T${time}:00.000Z`));
    expect(times(visits, [task('2027-03-09'), task('2027-03-10')])).toEqual([
      '2027-03-10T12:01:00.000Z',
    ]);
  });

  it('keeps the 64 soonest, visits and tasks alike', () => {
    vi.stubEnv('TZ', 'UTC');
    const inHours = (hours: number) => new Date(Date.parse(NOW) + hours * 3_600_000).toISOString();
    const visits = Array.from({ length: 100 }, (_, index) => visit(inHours(100 - index)));
    const plan = times(visits, [task('2027-04-01'), task('2027-03-11')]);
    expect(plan).toHaveLength(64);
    expect(plan).toEqual([...plan].sort());
    expect(plan).toContain('2027-03-11T08:00:00.000Z');
    expect([plan[0], plan.at(-1)]).toEqual([inHours(0.5), inHours(62.5)]);
  });
});
