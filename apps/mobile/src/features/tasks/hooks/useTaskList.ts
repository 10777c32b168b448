import { byTaskUrgency, type Task, type TaskStatus } from '@crm/domain';
import { useRecords } from '@/store';

/** The tasks on this phone by status, the most urgent first. */
export function useTaskList(): Record<TaskStatus, Task[]> {
  const tasks = useRecords('tasks');
  const having = (status: TaskStatus): Task[] =>
    tasks.filter((task) => task.status === status).sort(byTaskUrgency);
  return { open: having('open'), done: having('done') };
}
