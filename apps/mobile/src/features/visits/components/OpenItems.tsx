import { isOpenIssue } from '@crm/domain';
import type { ReactElement } from 'react';
import { NothingYet, Section } from '@/components/ui';
import { IssueRow } from '@/features/issues';
import { TaskRow } from '@/features/tasks';
import { useRecordsWhere } from '@/store';

type Props = { customerId: string };

export function OpenItems({ customerId }: Props): ReactElement {
  const issues = [
    ...useRecordsWhere('issues', (issue) => issue.customerId === customerId && isOpenIssue(issue)),
  ].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  const tasks = [
    ...useRecordsWhere('tasks', (task) => task.customerId === customerId && task.status === 'open'),
  ].sort((a, b) => a.dueDate.localeCompare(b.dueDate));
  return (
    <Section title="Open issues and tasks">
      {issues.map((issue) => (
        <IssueRow key={issue.id} issue={issue} />
      ))}
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
      {issues.length + tasks.length === 0 && (
        <NothingYet compact icon="checkmark-done-outline" title="Nothing is open at this shop" />
      )}
    </Section>
  );
}
