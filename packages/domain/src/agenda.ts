import moment from 'moment';
import { addDays, localInstant } from './days';
import type { Day, Instant, Visit } from './records';

/** `from` is inside it and `to` is not. */
export type TimeSpan = { from: Instant; to: Instant };

/** Midnight to midnight on this device, which is 23 or 25 hours when the clocks change. */
export function localSpan(first: Day, days = 1): TimeSpan {
  return { from: localInstant(first, '00:00'), to: localInstant(addDays(first, days), '00:00') };
}

export function mondayOf(day: Day): Day {
  return addDays(day, 1 - moment.utc(day).isoWeekday());
}

export function isScheduledIn({ scheduledAt }: Visit, { from, to }: TimeSpan): boolean {
  return from <= scheduledAt && scheduledAt < to;
}

export function inTimeOrder(visits: readonly Visit[]): Visit[] {
  const key = ({ scheduledAt, customerName, id }: Visit): string => scheduledAt + customerName + id;
  return visits
    .map((visit) => ({ visit, key: key(visit) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ visit }) => visit);
}
