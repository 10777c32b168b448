import type { TaskStatus } from '@crm/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Page } from '@/components/layout';
import { FilterPills, LongList, NothingYet, SkeletonRows, type Choice } from '@/components/ui';
import { OlderRecords } from '@/features/directory';
import { useHistory, useLoaded, usePullToRefresh } from '@/store';
import { TaskFigures } from '../components/TaskFigures';
import { TaskRow } from '../components/TaskRow';
import { useTaskList } from '../hooks/useTaskList';

const addTask = (): void => router.push('/tasks/new');

export function TasksScreen(): ReactElement {
  const refresh = usePullToRefresh();
  const loaded = useLoaded();
  const [status, setStatus] = useState<TaskStatus>('open');
  const older = useHistory('tasks', status === 'done' ? { status } : null);
  const tasks = useTaskList();
  const statuses: Choice<TaskStatus>[] = [
    { value: 'open', label: 'Open', count: tasks.open.length },
    { value: 'done', label: 'Done', count: tasks.done.length },
  ];
  const header = (
    <>
      <TaskFigures open={tasks.open} />
      <FilterPills label="Status" options={statuses} value={status} onChange={setStatus} />
    </>
  );
  const empty = (
    <NothingYet
      icon="checkbox-outline"
      title={status === 'open' ? 'No open tasks' : 'No tasks done yet'}
      hint="A task shows on Today from the day it is due."
      action={{ label: 'Add a task', onPress: addTask }}
    />
  );
  return (
    <Page title="Tasks" scroll={false} add={{ label: 'Add task', onPress: addTask }}>
      <LongList
        items={tasks[status]}
        keyOf={(task) => task.id}
        renderItem={(task) => <TaskRow task={task} />}
        header={header}
        empty={loaded && !older.loading ? empty : <SkeletonRows />}
        footer={<OlderRecords noun="tasks" fetched={older} />}
        {...refresh}
      />
    </Page>
  );
}
