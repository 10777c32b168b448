import moment from 'moment';
import type { Day, Instant } from './records';

const DAY_FORMAT = 'YYYY-MM-DD';

export function isDay(text: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(text)) return false;
  // Date rolls 30 February over into March, so the day must survive the round trip.
  const midnight = new Date(`${text}T00:00:00Z`);
  return !Number.isNaN(midnight.getTime()) && midnight.toISOString().startsWith(text);
}

/** The day on this device's clock. */
export function localDay(at: Instant | Date): Day {
  // Not with moment: every row of a list asks, each time that it is drawn.
  const date = new Date(at);
  const padded = (part: number, digits = 2): string => String(part).padStart(digits, '0');
  return `${padded(date.getFullYear(), 4)}-${padded(date.getMonth() + 1)}-${padded(date.getDate())}`;
}

/** The day in a named time zone. For the server: Hermes lacks parts of Intl. */
export function dayInZone(at: Instant | Date, timeZone: string): Day {
  return new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short' }).format(new Date(at));
}

export function addDays(day: Day, days: number): Day {
  return moment.utc(day).add(days, 'days').format(DAY_FORMAT);
}

/** The instant at which this device's clock shows `time` (HH:mm) on `day`. */
export function localInstant(day: Day, time: string): Instant {
  return moment(`${day}T${time}`).toISOString();
}

export function localTime(at: Instant): string {
  return moment(new Date(at)).format('HH:mm');
}

/** The same local time of day on another day, also across a daylight-saving change. */
export function movedToDay(at: Instant, day: Day): Instant {
  return localInstant(day, localTime(at));
}

export function daysBefore(at: Instant, days: number): Instant {
  return new Date(Date.parse(at) - days * 86_400_000).toISOString();
}
