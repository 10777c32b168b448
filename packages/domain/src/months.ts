import type { Day, Month } from './records';

export const MONTH_PATTERN = /^(19|20)\d\d-(0[1-9]|1[0-2])$/;

export function monthOfDay(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, count: number): Month {
  const first = new Date(`${month}-01T00:00:00Z`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return monthOfDay(first.toISOString());
}

export function yearBefore(month: Month): Month {
  return addMonths(month, -12);
}

/** Oldest first. */
export function twelveMonthsTo(last: Month): Month[] {
  return Array.from({ length: 12 }, (_, index) => addMonths(last, index - 11));
}
