import { addMonths, type Month } from '@crm/domain';
import type { ReactElement } from 'react';
import { AppText, Box, IconButton } from '@/components/ui';
import { monthName } from '../figureText';

type Props = { month: Month; isLast: boolean; note: string; onChange: (month: Month) => void };

export function MonthSwitch({ month, isLast, note, onChange }: Props): ReactElement {
  return (
    <Box className="flex-row items-center">
      <IconButton
        repeats
        icon="chevron-back"
        label="Previous month"
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Box className="flex-1 items-center">
        <AppText role="heading" variant="heading">
          {monthName(month)}
        </AppText>
        {note ? (
          <AppText variant="caption" tone="muted" className="text-center">
            {note}
          </AppText>
        ) : null}
      </Box>
      <IconButton
        repeats
        icon="chevron-forward"
        label="Next month"
        disabled={isLast}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Box>
  );
}
