import { addDays, mondayOf, type Day } from '@crm/domain';
import moment from 'moment';
import type { ReactElement } from 'react';
import { AppText, Box, IconButton, TextLink } from '@/components/ui';

type Props = { monday: Day; today: Day; onPick: (day: Day) => void };

function weekName(monday: Day, today: Day): string {
  const [first, last] = [moment(monday), moment(addDays(monday, 6))];
  const month = last.isSame(first, 'month') ? '' : 'MMM ';
  const year = last.isSame(today, 'year') ? '' : ', YYYY';
  return `${first.format('MMM D')} – ${last.format(`${month}D${year}`)}`;
}

export function WeekPicker({ monday, today, onPick }: Props): ReactElement {
  const thisMonday = mondayOf(today);
  const step = (days: number): void => {
    const next = addDays(monday, days);
    onPick(next === thisMonday ? today : next);
  };
  return (
    <Box className="-ml-3 grow flex-row items-center">
      <IconButton repeats icon="chevron-back" label="Previous week" onPress={() => step(-7)} />
      <AppText role="heading" aria-live="polite" variant="strong" className="shrink text-center">
        {weekName(monday, today)}
      </AppText>
      <IconButton repeats icon="chevron-forward" label="Next week" onPress={() => step(7)} />
      {monday !== thisMonday && <TextLink label="This week" onPress={() => onPick(today)} />}
    </Box>
  );
}
