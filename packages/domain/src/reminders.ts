import { localInstant } from './days';
import type { Instant, Task, Visit } from './records';

export const VISIT_LEAD_MINUTES = 30;
export const TASK_REMINDER_TIME = '08:00';
/** iOS keeps no more pending notifications than this. */
export const MOST_REMINDERS = 64;

export type Reminder = { at: Instant } & (
  { about: 'visits'; record: Visit } | { about: 'tasks'; record: Task }
);

interface Work {
  visits: readonly Visit[];
  tasks: readonly Task[];
}

function beforeVisit(record: Visit): Reminder {
  const at = new Date(Date.parse(record.scheduledAt) - VISIT_LEAD_MINUTES * 60_000).toISOString();
  return { at, about: 'visits', record };
}

function onDueDay(record: Task): Reminder {
  return { at: localInstant(record.dueDate, TASK_REMINDER_TIME), about: 'tasks', record };
}

/** The soonest reminders still to come of a member's own work, by this device's clock. */
export function planReminders({ visits, tasks }: Work, memberId: string, now: Instant): Reminder[] {
  const planned = visits.filter(({ repId, status }) => repId === memberId && status === 'planned');
  const open = tasks.filter(
    ({ assigneeId, status }) => assigneeId === memberId && status === 'open',
  );
  return [...planned.map(beforeVisit), ...open.map(onDueDay)]
    .filter(({ at }) => at > now)
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .slice(0, MOST_REMINDERS);
}
