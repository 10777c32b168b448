import { commands, type Visit } from '@crm/domain';
import { useDeferredValue, type ReactElement } from 'react';
import { AppText, Avatar, Box, Card } from '@/components/ui';
import { formatDayTime } from '@/services/format';
import { isWaiting, runs, targetOf, useAccountState } from '@/store';
import { useRepName } from '../hooks/useMemberName';
import { VisitPills } from './VisitPills';

type Props = { visit: Visit; showRep: boolean };

export function VisitHeader({ visit, showRep }: Props): ReactElement {
  const rep = useRepName(visit);
  // The notes have a line of their own. A pill that came and went as they sync would jog the page.
  const waits = useAccountState(({ records }) =>
    records.queue.some(
      (write) =>
        targetOf(write) === visit.id && isWaiting(write) && !runs(write, commands.writeNotes),
    ),
  );
  const unsynced = useDeferredValue(waits);
  const about = [formatDayTime(visit.scheduledAt), showRep && rep, visit.purpose];
  return (
    <Card className="gap-2.5 px-4 py-3">
      <Box className="flex-row items-center gap-3">
        <Avatar name={visit.customerName} />
        <Box className="flex-1">
          <AppText role="heading" variant="heading">
            {visit.customerName}
          </AppText>
          <AppText variant="detail" tone="muted">
            {about.filter(Boolean).join(' · ')}
          </AppText>
        </Box>
      </Box>
      <VisitPills visit={visit} unsynced={unsynced} />
    </Card>
  );
}
