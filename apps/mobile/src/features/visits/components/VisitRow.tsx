import type { Visit } from '@crm/domain';
import { memo, type ReactElement } from 'react';
import { AppText, Box, Card, Icon, StatusPill } from '@/components/ui';
import { formatDay, formatTime } from '@/services/format';
import { useUnsynced } from '@/store';
import { useLocationWords } from '../hooks/useLocationWords';
import { useRepName } from '../hooks/useMemberName';
import { showVisit } from '../visiting';
import { VisitPills } from './VisitPills';

type Props = { visit: Visit; showDay?: boolean; showRep?: boolean };

export const VisitRow = memo(function VisitRow({ visit, showDay, showRep }: Props): ReactElement {
  const unsynced = useUnsynced(visit.id);
  const rep = useRepName(visit);
  const time = formatTime(visit.scheduledAt);
  const about = [showDay && formatDay(visit.scheduledAt), showRep && rep, visit.purpose]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card
      onPress={() => showVisit(visit.id)}
      className="flex-row items-center gap-2 py-3 pl-4 pr-2"
    >
      <Box className="flex-1 gap-1.5">
        <Box className="flex-row items-baseline gap-2">
          <AppText variant="label" tone="brand">
            {time}
          </AppText>
          <AppText variant="strong" numberOfLines={2} className="flex-1">
            {visit.customerName}
          </AppText>
        </Box>
        {about ? (
          <AppText variant="detail" tone="muted" numberOfLines={showDay && showRep ? 2 : 1}>
            {about}
          </AppText>
        ) : null}
        <VisitPills visit={visit} unsynced={unsynced}>
          {visit.checkInAt && <LocationPills visit={visit} />}
        </VisitPills>
      </Box>
      <Icon name="chevron-forward" />
    </Card>
  );
});

function LocationPills({ visit }: { visit: Visit }): ReactElement {
  const { label, tone, icon } = useLocationWords(visit);
  return (
    <>
      <StatusPill label={label} tone={tone} icon={icon} />
      {visit.checkInMocked && <StatusPill label="Mock location" tone="red" />}
      {(visit.workedAfter || visit.clockAhead) && <StatusPill label="Needs a look" tone="amber" />}
    </>
  );
}
