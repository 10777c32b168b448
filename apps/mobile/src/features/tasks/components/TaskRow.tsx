import { isOverdue, type Day, type Task } from '@crm/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import {
  AppText,
  Box,
  Card,
  Icon,
  IconLine,
  StatusPill,
  Tappable,
  UnsyncedPill,
} from '@/components/ui';
import { PriorityPill } from '@/features/directory';
import { formatDay } from '@/services/format';
import { useHolderName, useMe, useToday, useUnsynced } from '@/store';
import type { Tone } from '@/theme';
import { useTaskToggle } from '../hooks/useTaskToggle';

function timing(task: Task, today: Day): { label: string; tone: Tone } {
  const due = formatDay(task.dueDate);
  if (task.doneAt) return { label: `Done ${formatDay(task.doneAt)}`, tone: 'green' };
  if (isOverdue(task, today)) return { label: `Overdue · ${due}`, tone: 'red' };
  if (task.dueDate === today) return { label: 'Due today', tone: 'amber' };
  return { label: `Due ${due}`, tone: 'grey' };
}

type Props = { task: Task };

export function TaskRow({ task }: Props): ReactElement {
  const today = useToday();
  const mine = useMe().id === task.assigneeId;
  const holder = useHolderName(task.assigneeId);
  const unsynced = useUnsynced(task.id);
  const toggle = useTaskToggle(task);
  const done = task.status === 'done';
  return (
    <Card testID="task-row" className="flex-row">
      <Tappable
        role="checkbox"
        aria-checked={done}
        aria-label={`Done: ${task.title}`}
        onPress={toggle}
        className="w-14 items-center pt-3.5 active:opacity-50"
      >
        <Icon
          name={done ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          tone={done ? 'green' : 'muted'}
        />
      </Tappable>
      <Tappable
        role="button"
        onPress={() => router.push(`/tasks/${task.id}`)}
        className="flex-1 gap-1.5 py-4 pr-4 active:opacity-60"
      >
        <AppText variant="strong" tone={done ? 'muted' : 'ink'} numberOfLines={3}>
          {task.title}
        </AppText>
        {task.customerName ? (
          <IconLine icon="business-outline" text={task.customerName} numberOfLines={1} />
        ) : null}
        {!mine && <IconLine icon="person-outline" text={holder} numberOfLines={1} />}
        <Box className="flex-row flex-wrap gap-1.5">
          <StatusPill {...timing(task, today)} />
          <PriorityPill priority={task.priority} />
          {unsynced && <UnsyncedPill />}
        </Box>
      </Tappable>
    </Card>
  );
}
