import type { Task } from '@crm/domain';
import type { ReactElement } from 'react';
import { AppText, Card, SwitchRow, UnsyncedPill } from '@/components/ui';
import { formatDayTime } from '@/services/format';
import { useUnsynced } from '@/store';
import { useTaskToggle } from '../hooks/useTaskToggle';

type Props = { task: Task };

export function TaskHeading({ task }: Props): ReactElement {
  const toggle = useTaskToggle(task);
  const unsynced = useUnsynced(task.id);
  return (
    <Card className="px-4 pb-2 pt-4">
      <AppText variant="heading">{task.title}</AppText>
      <SwitchRow
        label="Done"
        hint={task.doneAt ? formatDayTime(task.doneAt) : undefined}
        value={task.status === 'done'}
        onChange={toggle}
      />
      {unsynced && <UnsyncedPill />}
    </Card>
  );
}
