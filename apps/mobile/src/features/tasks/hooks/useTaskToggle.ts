import { commands, type Task } from '@crm/domain';
import { showToast } from '@/services/toast';
import { attempt, useAccount } from '@/store';

/** Marks an open task done, or a done one open. */
export function useTaskToggle(task: Task): () => void {
  const account = useAccount();
  const status = task.status === 'open' ? 'done' : 'open';
  return () =>
    void attempt(() => {
      const storing = account.submit(commands.editTask, task.id, { status, at: account.now() });
      // The row usually leaves the list that it was ticked in.
      showToast(status === 'done' ? 'Task done' : 'Task reopened');
      return storing;
    });
}
