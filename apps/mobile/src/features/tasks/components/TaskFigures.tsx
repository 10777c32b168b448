import { isOverdue, type Task } from '@crm/domain';
import type { ReactElement } from 'react';
import { FigureTiles } from '@/components/ui';
import { useToday } from '@/store';

type Props = { open: readonly Task[] };

export function TaskFigures({ open }: Props): ReactElement {
  const today = useToday();
  const overdue = open.filter((task) => isOverdue(task, today)).length;
  const due = open.filter(({ dueDate }) => dueDate === today).length;
  return (
    <FigureTiles
      figures={[
        { label: 'Overdue', value: overdue, icon: 'alarm-outline', tone: 'red' },
        { label: 'Today', value: due, icon: 'today-outline', tone: 'amber' },
        { label: 'Later', value: open.length - overdue - due, icon: 'calendar-outline' },
      ]}
    />
  );
}
