import { localDay, type Day, type Visit } from '@crm/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { OptionSheet } from '@/components/ui';
import { countOf, formatDay } from '@/services/format';
import type { MoveVisit } from '../hooks/useMoveVisit';
import type { WeekDay } from '../hooks/useWeek';

type Props = { visit: Visit; days: readonly WeekDay[]; move: MoveVisit; onClose: () => void };

const ELSEWHEN = 'another';

export function MoveToSheet({ visit, days, move, onClose }: Props): ReactElement {
  const pick = (day: Day | null): void =>
    day && day !== ELSEWHEN ? move(visit, day) : router.push(`/visits/${visit.id}/edit`);
  return (
    <OptionSheet
      title="Move to…"
      options={[
        ...days.map(({ day, visits }) => ({
          value: day,
          label: formatDay(day),
          detail: countOf(visits.length, 'visit'),
        })),
        { value: ELSEWHEN, label: 'Another date or time…' },
      ]}
      value={localDay(visit.scheduledAt)}
      onPick={pick}
      onClose={onClose}
    />
  );
}
