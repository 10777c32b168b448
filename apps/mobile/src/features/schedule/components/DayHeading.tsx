import type { Day } from '@crm/domain';
import type { ReactElement } from 'react';
import { AppText, Box } from '@/components/ui';
import { countOf, formatDay } from '@/services/format';
import type { WeekDay } from '../hooks/useWeek';

type Props = WeekDay & { today: Day; aimedAt: boolean };

export function DayHeading({ day, visits, today, aimedAt }: Props): ReactElement {
  return (
    <Box
      className={`-mx-2 flex-row flex-wrap items-center justify-between gap-x-3 rounded-control p-2 ${aimedAt ? 'bg-blue-tint' : 'bg-page'}`}
    >
      <AppText role="heading" variant="strong" tone={day === today ? 'blue' : 'ink'}>
        {day === today ? `Today · ${formatDay(day)}` : formatDay(day)}
      </AppText>
      <AppText variant="detail" tone="grey">
        {visits.length > 0 ? countOf(visits.length, 'visit') : 'No visits'}
      </AppText>
    </Box>
  );
}
