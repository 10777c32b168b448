import { localDay } from '@crm/domain';
import type { ReactElement } from 'react';
import { AppText, Box, Icon, Tappable } from '@/components/ui';
import { formatDayTime, formatTime } from '@/services/format';
import { useAccountState, useToday } from '@/store';
import { openVisitIn, showVisit } from '../visiting';

/** Sits on the tab bar and leads back to the visit in progress. */
export function OpenVisitBar(): ReactElement | null {
  const visit = useAccountState(openVisitIn);
  const today = useToday();
  if (!visit?.checkInAt) return null;
  const format = localDay(visit.checkInAt) === today ? formatTime : formatDayTime;
  return (
    <Tappable
      role="button"
      aria-label={`Back to the visit in progress at ${visit.customerName}`}
      onPress={() => showVisit(visit.id)}
      className="mx-2 my-1.5 min-h-control flex-row items-center gap-3 rounded-control bg-brand px-3 py-1.5 active:opacity-80"
    >
      <Icon name="location" tone="white" />
      <Box className="flex-1">
        <AppText variant="label" tone="white" numberOfLines={1}>
          {visit.customerName}
        </AppText>
        <AppText variant="caption" tone="white" numberOfLines={1}>
          Visiting since {format(visit.checkInAt)}
        </AppText>
      </Box>
      <Icon name="chevron-forward" tone="white" />
    </Tappable>
  );
}
