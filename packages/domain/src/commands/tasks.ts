import * as yup from 'yup';
import { command, noInput } from '../command';
import { choice, day, filledText, id, instant, requiredText } from '../fields';
import { LIMITS } from '../limits';
import { PRIORITIES, TASK_STATUSES } from '../records';
import { invalid } from '../refusal';
import { alertAssignee, requireAssignee, requireVisitAt } from './assignment';

const details = {
  customerId: id('Customer').nullable(),
  assigneeId: id('Assignee'),
  priority: choice('Priority', PRIORITIES),
};

export const addTask = command({
  label: 'Add task',
  method: 'POST',
  collection: 'tasks',
  schema: yup.object({
    id: id('Id'),
    title: requiredText('Title', LIMITS.title),
    dueDate: day('Due date').required('Choose a due date'),
    /** The phone's date when the task was written: due "today" is still valid tomorrow. */
    createdOn: day('Creation date'),
    visitId: id('Visit').nullable(),
    ...details,
  }),
  *run(workspace, id, input) {
    const { actor, today } = workspace.context;
    const { title, dueDate, customerId = null, visitId = null, assigneeId = actor.id } = input;
    if (dueDate < (input.createdOn ?? today())) {
      throw invalid('dueDate', 'The due date cannot be in the past');
    }
    const customer = customerId === null ? null : yield* workspace.open('customers', customerId);
    yield* requireVisitAt(workspace, visitId, customerId);
    yield* requireAssignee(workspace, 'assigneeId', assigneeId, customer);
    const task = workspace.create('tasks', id, {
      title,
      customerId,
      customerName: customer?.name ?? null,
      visitId,
      assigneeId,
      createdBy: actor.id,
      dueDate,
      priority: input.priority ?? 'normal',
      status: 'open',
      doneAt: null,
    });
    alertAssignee(workspace, 'tasks', task, title);
  },
});

export const editTask = command({
  label: 'Change task',
  method: 'PATCH',
  collection: 'tasks',
  schema: yup.object({
    title: filledText('Title', LIMITS.title),
    dueDate: day('Due date'),
    status: choice('Status', TASK_STATUSES),
    /** The time of the tap, where that was earlier than the call. */
    at: instant('Time'),
    ...details,
  }),
  *run(workspace, id, { at = workspace.context.now, ...input }) {
    const task = yield* workspace.open('tasks', id);
    const { status = task.status, assigneeId = task.assigneeId } = input;
    const { customerId = task.customerId } = input;
    const moved = customerId !== task.customerId;
    if (moved && customerId !== null) yield* workspace.open('customers', customerId);
    const customer = customerId === null ? null : yield* workspace.find('customers', customerId);
    if (moved || assigneeId !== task.assigneeId) {
      yield* requireAssignee(workspace, 'assigneeId', assigneeId, customer ?? null);
    }
    const changed = workspace.update('tasks', task, {
      ...input,
      ...(moved && { customerName: customer?.name ?? null, visitId: null }),
      ...(status !== task.status && { doneAt: status === 'done' ? at : null }),
    });
    if (assigneeId !== task.assigneeId) alertAssignee(workspace, 'tasks', changed, changed.title);
  },
});

export const deleteTask = command({
  label: 'Delete task',
  method: 'DELETE',
  collection: 'tasks',
  schema: noInput,
  *run(workspace, id) {
    workspace.remove('tasks', yield* workspace.open('tasks', id));
  },
});
