import { localDay, type Instant, type Visit } from '@crm/domain';
import type { ReactElement } from 'react';
import { Card, Stepper } from '@/components/ui';
import { formatDayTime, formatTime } from '@/services/format';

type Props = { visit: Visit };

export function VisitProgress({ visit }: Props): ReactElement {
  const { scheduledAt, durationMin, checkInAt, checkOutAt } = visit;
  const timeOf = (at: Instant): string =>
    localDay(at) === localDay(scheduledAt) ? formatTime(at) : formatDayTime(at);
  const spentMs = checkInAt && checkOutAt ? Date.parse(checkOutAt) - Date.parse(checkInAt) : 0;
  const spentMin = Math.max(1, Math.round(spentMs / 60_000));
  return (
    <Card className="px-2 py-3">
      <Stepper
        current={checkOutAt ? 2 : checkInAt ? 1 : 0}
        steps={[
          { label: 'Scheduled', detail: `${timeOf(scheduledAt)}\n${durationMin} min` },
          { label: 'Checked in', detail: checkInAt ? timeOf(checkInAt) : undefined },
          {
            label: 'Done',
            detail: checkOutAt ? `${timeOf(checkOutAt)}\n${spentMin} min` : undefined,
          },
        ]}
      />
    </Card>
  );
}
