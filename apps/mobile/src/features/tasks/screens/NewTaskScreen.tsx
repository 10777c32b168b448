import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TaskForm } from '../components/TaskForm';

export function NewTaskScreen(): ReactElement {
  const { customerId, visitId } = useLocalSearchParams<{ customerId?: string; visitId?: string }>();
  return <TaskForm customerId={customerId || undefined} visitId={visitId || undefined} />;
}
