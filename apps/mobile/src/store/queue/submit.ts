import {
  callFor,
  type Command,
  type InputOf,
  type StoredRecord,
  type SyncedCollection,
} from '@crm/domain';
import { nowOn, type AccountScope } from '../accountStore';
import { judge, withChanges, withWrite } from '../records/draw';
import type { RecordsState } from '../records/state';
import { rowOf, type Row } from '../records/table';
import type { Queue } from './queue';
import { UPLOAD_PATH, type QueuedWrite } from './write';

export interface SubmitOptions {
  /** Queue it even if the phone would refuse it, so that its text can end up in "Not sent". */
  unjudged?: boolean;
}

type Named = Partial<Record<'customerName' | 'name' | 'title' | 'displayName', string | null>>;

function subjectOf({ shown }: RecordsState, known: object): string {
  const { customerName, name, title, displayName, customerId, issueId } = known as Named &
    Partial<Record<'customerId' | 'issueId', string | null>>;
  const shop =
    rowOf(shown.customers, customerId ?? '')?.name ??
    rowOf(shown.issues, issueId ?? '')?.customerName;
  return title ?? name ?? displayName ?? customerName ?? shop ?? '';
}

function stamped({ device }: AccountScope, queue: Queue): Omit<QueuedWrite, 'call' | 'subject'> {
  const id = device.newId();
  return { id, key: id, order: queue.nextOrder(), at: nowOn(device) };
}

/** Shows a command's result at once and queues it. Throws its Refusal, having queued nothing. */
export function submit<C extends Command>(
  scope: AccountScope,
  queue: Queue,
  [command, id, input]: [C, string, InputOf<C> | undefined],
  { unjudged }: SubmitOptions,
): Promise<boolean> {
  const { records } = scope.store.getState();
  const collection = command.collection as SyncedCollection;
  const record = rowOf<Row>(records.shown[collection], id) as StoredRecord | undefined;
  const confirmed = rowOf<Row>(records.confirmed[collection], id) as StoredRecord | undefined;
  const known = 'baseVersion' in command.schema.fields && { baseVersion: confirmed?.version ?? 1 };
  const write: QueuedWrite = {
    ...stamped(scope, queue),
    call: callFor(command, id, { ...known, ...input }),
    subject: subjectOf(records, { ...record, ...input }),
    ...(command.method === 'PATCH' && !rowOf(records.unsynced, id) && { base: record }),
  };
  const drawing = unjudged
    ? withWrite(records, records.me, write)
    : withChanges(records, write, judge(records.shown, records.me, write, false));
  return queue.add(write, drawing);
}

export function submitUpload(
  scope: AccountScope,
  queue: Queue,
  photoId: string,
  subject: string,
): Promise<boolean> {
  const call = { method: 'POST', path: UPLOAD_PATH, body: { id: photoId } } as const;
  const write: QueuedWrite = { ...stamped(scope, queue), call, subject };
  return queue.add(write, withChanges(scope.store.getState().records, write, []));
}
