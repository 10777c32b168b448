import {
  inTimeOrder,
  isOpenIssue,
  isScheduledIn,
  localSpan,
  PRIORITIES,
  type Day,
  type Issue,
  type Priority,
  type Task,
  type Visit,
} from '@crm/domain';
import { useMemo } from 'react';
import { useMe, useRecordsWhere, useToday } from '@/store';

export type Agenda = { today: Day; visits: Visit[]; tasks: Task[]; issues: Issue[] };

const urgentFirst = (a: { priority: Priority }, b: { priority: Priority }): number =>
  PRIORITIES.indexOf(b.priority) - PRIORITIES.indexOf(a.priority);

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
      tasks: [...tasks].sort((a, b) => a.dueDate.localeCompare(b.dueDate) || urgentFirst(a, b)),
      issues: [...issues].sort(
        (a, b) => urgentFirst(a, b) || a.createdAt.localeCompare(b.createdAt),
      ),
    }),
    [today, visits, tasks, issues],
  );
}
