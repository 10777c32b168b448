import { commands, type Task } from '@crm/domain';
import { useState } from 'react';
import { goBack } from '@/components/layout';
import { confirm } from '@/components/ui';
import { showToast } from '@/services/toast';
import { attempt, useAccount, useDraftForm, useMe, useToday, type DraftForm } from '@/store';

type Values = Pick<Task, 'title' | 'customerId' | 'assigneeId' | 'dueDate' | 'priority'>;

export interface TaskFormStart {
  /** The task to edit. Without one, the form adds a task. */
  task?: Task;
  customerId?: string;
  visitId?: string;
}

type TaskDraft = DraftForm<Values> & { remove(): Promise<void> };

export function useTaskForm({ task, customerId, visitId }: TaskFormStart): TaskDraft {
  const account = useAccount();
  const me = useMe();
  const today = useToday();
  const [id] = useState(() => task?.id ?? account.newId());

  const draft = useDraftForm<Values>({
    name: task ? `task/${task.id}` : `task/new/${visitId ?? customerId ?? ''}`,
    initial: {
      title: task?.title ?? '',
      customerId: task?.customerId ?? customerId ?? null,
      assigneeId: task?.assigneeId ?? me.id,
      dueDate: task?.dueDate ?? today,
      priority: task?.priority ?? 'normal',
    },
    schema: commands.addTask.schema,
    async save(values, changed) {
      if (!task)
        return account.submit(commands.addTask, id, { ...values, visitId, createdOn: today });
      return Object.keys(changed).length === 0 || account.submit(commands.editTask, id, changed);
    },
    onSaved() {
      showToast(task ? 'Task saved' : 'Task added');
      goBack();
    },
  });

  const remove = async (): Promise<void> => {
    const question = { title: 'Delete this task?', message: task?.title, confirmLabel: 'Delete' };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await attempt(() => {
      const storing = account.submit(commands.deleteTask, id);
      draft.discard();
      showToast('Task deleted');
      goBack();
      return storing;
    });
  };

  return { ...draft, remove };
}
