import { commands, localDay, type Instant, type Visit } from '@crm/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Avatar, Card, Stepper } from '@/components/ui';
import { formatDay, formatDayTime, formatTime } from '@/services/format';
import { isWaiting, runs, targetOf, useAccountState } from '@/store';
import { useRepName } from '../hooks/useMemberName';
import { VisitPills } from './VisitPills';

type Props = { visit: Visit; showRep: boolean };

export function VisitHeader({ visit, showRep }: Props): ReactElement {
  const { scheduledAt, checkInAt, checkOutAt } = visit;
  const rep = useRepName(visit);
  // The notes have a line of their own. A pill that came and went as they sync would jog the page.
  const unsynced = useAccountState(({ records }) =>
    records.queue.some(
      (write) =>
        targetOf(write) === visit.id && isWaiting(write) && !runs(write, commands.writeNotes),
    ),
  );
  const timeOf = (at: Instant | null): string | undefined => {
    if (at === null) return undefined;
    return localDay(at) === localDay(scheduledAt) ? formatTime(at) : formatDayTime(at);
  };
  const minutes =
    checkInAt && checkOutAt
      ? `took ${Math.max(1, Math.round((Date.parse(checkOutAt) - Date.parse(checkInAt)) / 60_000))}`
      : visit.durationMin;
  const about = [formatDay(scheduledAt), `${minutes} min`, showRep && rep];

  return (
    <Card className="gap-2.5 p-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={visit.customerName} />
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            {visit.customerName}
          </AppText>
          <AppText variant="detail" tone="muted">
            {about.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </View>
      {visit.purpose ? <AppText variant="detail">{visit.purpose}</AppText> : null}
      <VisitPills visit={visit} unsynced={unsynced} />
      {visit.status !== 'cancelled' && (
        <Stepper
          current={checkOutAt ? 2 : checkInAt ? 1 : 0}
          steps={[
            { label: 'Scheduled', detail: formatTime(scheduledAt) },
            { label: 'Checked in', detail: timeOf(checkInAt) },
            { label: 'Done', detail: timeOf(checkOutAt) },
          ]}
        />
      )}
    </Card>
  );
}
