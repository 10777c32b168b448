import type { Day, Instant } from '@crm/domain';
import moment from 'moment';

/** "Wed, Jan 6", with the year when it is not this one. */
export function formatDay(when: Day | Instant): string {
  // Date reads an instant many times faster than moment does, but takes a day for UTC.
  const day = moment(when.includes('T') ? new Date(when) : when);
  return day.format(day.year() === new Date().getFullYear() ? 'ddd, MMM D' : 'MMM D, YYYY');
}

export function formatDayRange(from: Day, to: Day): string {
  return [from, to].map((day) => moment(day).format('MMM D, YYYY')).join(' to ');
}

export function formatTime(at: Instant): string {
  return moment(new Date(at)).format('h:mm A');
}

export function formatDayTime(at: Instant): string {
  // No line may break between a time and its AM or PM.
  return `${formatDay(at)}, ${formatTime(at).replace(' ', '\u00a0')}`;
}

/** "5 minutes ago". A time from another device's faster clock reads as now. */
export function formatAgo(at: Instant): string {
  return moment.min(moment(at), moment()).fromNow();
}

const moneyFormats = new Map<string, Intl.NumberFormat>();

export function formatMoney(amount: number, currency: string): string {
  const format =
    moneyFormats.get(currency) ?? new Intl.NumberFormat('en-US', { style: 'currency', currency });
  moneyFormats.set(currency, format);
  return format.format(amount);
}

/** "1 visit", "1,200 visits". */
export function countOf(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
