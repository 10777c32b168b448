import {
  addDays,
  inTimeOrder,
  isScheduledIn,
  LIMITS,
  localSpan,
  type Day,
  type Visit,
} from '@crm/domain';
import { useMemo } from 'react';
import { useHistory, useRecordsWhere, useToday, type Fetched } from '@/store';

export type WeekDay = { day: Day; visits: Visit[] };

/** Seven days from `monday`, of one rep or of everyone whom the member sees. */
export function useWeek(
  monday: Day,
  repId: string | null,
): { days: WeekDay[]; older: Fetched<void> } {
  const span = localSpan(monday, 7);
  const beforeWindow = monday <= addDays(useToday(), -LIMITS.windowDays);
  const older = useHistory('visits', beforeWindow ? span : null);
  const visits = useRecordsWhere(
    'visits',
    (visit) => isScheduledIn(visit, span) && (repId === null || visit.repId === repId),
  );
  const days = useMemo(
    () =>
      Array.from({ length: 7 }, (_, offset) => {
        const day = addDays(monday, offset);
        const hours = localSpan(day);
        return { day, visits: inTimeOrder(visits.filter((visit) => isScheduledIn(visit, hours))) };
      }),
    [monday, visits],
  );
  return { days, older };
}
