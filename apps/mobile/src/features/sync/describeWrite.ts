import { commands, resolveCall, type Command } from '@crm/domain';
import { formatDay, formatDayTime } from '@/services/format';
import { isUpload, type QueuedWrite } from '@/store';

type Body = Record<string, unknown>;

/** Where a command's own label is too broad for what a write does. */
function actionOf(command: Command, body: Body): string {
  if (command === commands.cancelVisit && body.next) return 'Reschedule visit';
  if (command === commands.editTask && body.status) {
    return body.status === 'done' ? 'Finish task' : 'Reopen task';
  }
  if (command === commands.editCustomer && 'assignedRepId' in body) return 'Reassign customer';
  return command.label;
}

/** Such as "Check in: Harbor Collision". */
export function describeWrite(write: QueuedWrite): string {
  const action = isUpload(write)
    ? 'Photo'
    : resolveCall(write.call)
        .commands.map((command) => actionOf(command, write.call.body ?? {}))
        .join(', ');
  return write.subject ? `${action}: ${write.subject}` : action;
}

const asTyped = (value: unknown): string => String(value);
const asWords = (value: unknown): string => String(value).replaceAll('_', ' ');

/** Every field that a user types or chooses, and how to show it. */
const ENTERED: Record<string, [label: string, show: (value: unknown) => string]> = {
  name: ['Name', asTyped],
  displayName: ['Name', asTyped],
  title: ['Title', asTyped],
  accountNo: ['Account number', asTyped],
  type: ['Type', asWords],
  role: ['Role', asTyped],
  address: ['Address', asTyped],
  phone: ['Phone', asTyped],
  email: ['Email', asTyped],
  lat: ['Latitude', asTyped],
  lng: ['Longitude', asTyped],
  scheduledAt: ['When', (at) => formatDayTime(String(at))],
  durationMin: ['Minutes', asTyped],
  purpose: ['Purpose', asTyped],
  outcome: ['Outcome', asWords],
  next: ['Next visit', (next) => formatDayTime(String((next as Body).scheduledAt))],
  dueDate: ['Due', (day) => formatDay(String(day))],
  category: ['Category', asWords],
  priority: ['Priority', asWords],
  description: ['Description', asTyped],
  text: ['Comment', asTyped],
  notes: ['Notes', asTyped],
};

/** What the user entered for a write, a line for each field. */
export function enteredText({ call: { body = {} } }: QueuedWrite): string {
  return Object.entries(ENTERED)
    .filter(([name]) => body[name] != null && body[name] !== '')
    .map(([name, [label, show]]) => `${label}: ${show(body[name])}`)
    .join('\n');
}
