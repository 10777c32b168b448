import { PRIORITIES, type Day, type Issue, type Task } from './records';
import { isOpenIssue } from './statuses';

const ascending = (a: string, b: string): number => Number(a > b) - Number(a < b);

function byPriority(a: Issue | Task, b: Issue | Task): number {
  return PRIORITIES.indexOf(b.priority) - PRIORITIES.indexOf(a.priority);
}

export function isOverdue(task: Pick<Task, 'status' | 'dueDate'>, today: Day): boolean {
  return task.status === 'open' && task.dueDate < today;
}

/** Open tasks by due date and priority, then done ones, latest first. */
export function byTaskUrgency(a: Task, b: Task): number {
  if (a.status !== b.status) return a.status === 'open' ? -1 : 1;
  const latestDone = ascending(b.doneAt ?? '', a.doneAt ?? '');
  return latestDone || ascending(a.dueDate, b.dueDate) || byPriority(a, b) || ascending(a.id, b.id);
}

/** Open issues by priority, then finished ones; the newest first within each. */
export function byIssueUrgency(a: Issue, b: Issue): number {
  if (isOpenIssue(a) !== isOpenIssue(b)) return isOpenIssue(a) ? -1 : 1;
  return (isOpenIssue(a) && byPriority(a, b)) || ascending(b.createdAt, a.createdAt);
}
