import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordMissing } from '@/features/directory';
import { useOpenedRecord } from '@/store';
import { TaskForm } from '../components/TaskForm';

export function TaskScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { answer: task, ...fetched } = useOpenedRecord('tasks', id);
  return task ? <TaskForm task={task} /> : <RecordMissing title="Task" fetched={fetched} />;
}
