import {
  byIssueUrgency,
  byTaskUrgency,
  inTimeOrder,
  isMissed,
  type Issue,
  type Task,
  type Visit,
} from '@crm/domain';
import { useHistory, useRecordsWhere, useToday } from '@/store';

export type ShopHistory = {
  upcoming: Visit[];
  past: Visit[];
  issues: Issue[];
  tasks: Task[];
  /** Set while records from before the phone's window could not be loaded. */
  retry: (() => void) | undefined;
};

export function useShopHistory(customerId: string): ShopHistory {
  const filters = { customerId };
  const older = [
    useHistory('visits', filters),
    useHistory('issues', filters),
    useHistory('tasks', filters),
  ];
  const here = (record: { customerId: string | null }): boolean => record.customerId === customerId;
  const visits = inTimeOrder(useRecordsWhere('visits', here));
  const today = useToday();
  const isAhead = (visit: Visit): boolean =>
    visit.status === 'in_progress' || (visit.status === 'planned' && !isMissed(visit, today));
  return {
    upcoming: visits.filter(isAhead),
    past: visits.filter((visit) => !isAhead(visit)).reverse(),
    issues: [...useRecordsWhere('issues', here)].sort(byIssueUrgency),
    tasks: [...useRecordsWhere('tasks', here)].sort(byTaskUrgency),
    retry: older.some(({ error }) => error)
      ? () => older.forEach(({ reload }) => reload())
      : undefined,
  };
}
