import { commands, localDay, movedToDay, type Day, type Visit } from '@crm/domain';
import { useCallback } from 'react';
import { formatDayTime } from '@/services/format';
import { showToast } from '@/services/toast';
import { attempt, useAccount } from '@/store';

export type MoveVisit = (visit: Visit, day: Day) => void;

export function useMoveVisit(): MoveVisit {
  const account = useAccount();
  return useCallback(
    (visit, day) => {
      if (day === localDay(visit.scheduledAt)) return;
      const scheduledAt = movedToDay(visit.scheduledAt, day);
      void attempt(() => {
        void account.submit(commands.editVisit, visit.id, { scheduledAt });
        showToast(`Moved to ${formatDayTime(scheduledAt)}`);
      });
    },
    [account],
  );
}
