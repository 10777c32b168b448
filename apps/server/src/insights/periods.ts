import {
  addDays,
  addMonths,
  dayInZone,
  mondayOf,
  type Day,
  type Instant,
  type Month,
} from '@crm/domain';

/** `to` is exclusive. */
export interface Period {
  from: Instant;
  to: Instant;
}

const QUARTER_HOUR_MS = 900_000;
/** Every zone's offset is a whole number of quarter hours, and less than this many. */
const WIDEST_OFFSET = 64;

/** Found by search rather than by offset, since a change of clocks can skip midnight itself. */
function startOfDay(day: Day, timeZone: string): Instant {
  const at = (quarters: number): Date => new Date(Date.parse(day) + quarters * QUARTER_HOUR_MS);
  let [before, within] = [-WIDEST_OFFSET, WIDEST_OFFSET];
  while (within - before > 1) {
    const middle = (before + within) / 2;
    if (dayInZone(at(middle), timeZone) < day) before = middle;
    else within = middle;
  }
  return at(within).toISOString();
}

function daysFrom(first: Day, until: Day, timeZone: string): Period {
  return { from: startOfDay(first, timeZone), to: startOfDay(until, timeZone) };
}

export function monthPeriod(month: Month, timeZone: string): Period {
  return daysFrom(`${month}-01`, `${addMonths(month, 1)}-01`, timeZone);
}

export function weekPeriod(day: Day, timeZone: string): Period {
  const monday = mondayOf(day);
  return daysFrom(monday, addDays(monday, 7), timeZone);
}
