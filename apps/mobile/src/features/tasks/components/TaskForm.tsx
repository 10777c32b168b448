import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, DateTimeField, TextField } from '@/components/form';
import { Button } from '@/components/ui';
import { AssigneeField, CustomerField, DraftPage, PRIORITY_CHOICES } from '@/features/directory';
import { useToday } from '@/store';
import { useTaskForm, type TaskFormStart } from '../hooks/useTaskForm';
import { TaskHeading } from './TaskHeading';

export function TaskForm(start: TaskFormStart): ReactElement {
  const { task, visitId } = start;
  const today = useToday();
  const draft = useTaskForm(start);
  const { control } = draft.form;
  const customerId = useWatch({ control, name: 'customerId' });
  return (
    <DraftPage title={task ? 'Task' : 'New task'} draft={draft} saveLabel="Save task">
      {task && <TaskHeading task={task} />}
      <TextField control={control} name="title" label="Title" placeholder="What needs doing" />
      <CustomerField control={control} name="customerId" optional disabled={Boolean(visitId)} />
      <AssigneeField control={control} name="assigneeId" customerId={customerId} />
      <DateTimeField
        control={control}
        name="dueDate"
        label="Due date"
        mode="date"
        min={task ? undefined : today}
      />
      <ChoiceField control={control} name="priority" label="Priority" options={PRIORITY_CHOICES} />
      {task && (
        <Button variant="danger" icon="trash-outline" label="Delete task" onPress={draft.remove} />
      )}
    </DraftPage>
  );
}
