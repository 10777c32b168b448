import {
  byIssueUrgency,
  byTaskUrgency,
  inTimeOrder,
  isOpenIssue,
  isScheduledIn,
  localSpan,
  type Day,
  type Issue,
  type Task,
  type Visit,
} from '@crm/domain';
import { useMemo } from 'react';
import { useMe, useRecordsWhere, useToday } from '@/store';

export type Agenda = { today: Day; visits: Visit[]; tasks: Task[]; issues: Issue[] };

/** Today's visits (a manager holds the whole team's), and the member's own tasks and issues. */
export function useAgenda(): Agenda {
  const today = useToday();
  const { id } = useMe();
  const span = localSpan(today);
  const visits = useRecordsWhere('visits', (visit) => isScheduledIn(visit, span));
  const tasks = useRecordsWhere(
    'tasks',
    (task) => task.assigneeId === id && task.status === 'open' && task.dueDate <= today,
  );
  const issues = useRecordsWhere(
    'issues',
    (issue) => issue.assigneeId === id && isOpenIssue(issue),
  );
  return useMemo(
    () => ({
      today,
      visits: inTimeOrder(visits),
      tasks: [...tasks].sort(byTaskUrgency),
      issues: [...issues].sort(byIssueUrgency),
    }),
    [today, visits, tasks, issues],
  );
}
