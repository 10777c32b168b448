import { resolveCall, type Call, type Command, type Instant, type StoredRecord } from '@crm/domain';

/** One write, as it is stored on the phone until the server has confirmed it. */
export interface QueuedWrite {
  /** Names its storage key. */
  id: string;
  /** Its Idempotency-Key. */
  key: string;
  order: number;
  at: Instant;
  call: Call;
  /** What it concerns, such as the shop's name, in case the record leaves the phone. */
  subject: string;
  /** The record it changes, as the phone knew it: shown if a pull removes that meanwhile. */
  base?: StoredRecord;
  /** It may have reached the server, so it is never altered. */
  attempted?: true;
  /** It is in "Not sent". Writes that stand or fall together share a group. */
  refused?: { message: string; group: string };
  /** Another tab saw it through. It is drawn here until a pull brings its effect. Never stored. */
  settled?: true;
}

export const UPLOAD_PATH = '/files';

export const isUpload = (write: QueuedWrite): boolean => write.call.path === UPLOAD_PATH;

export const isWaiting = (write: QueuedWrite): boolean => !write.refused && !write.settled;

export function byOrder(a: QueuedWrite, b: QueuedWrite): number {
  return a.order - b.order || (a.id < b.id ? -1 : 1);
}

/** The id of the record or photo that a write is about. */
export function targetOf({ call }: QueuedWrite): string {
  return call.path.split('/')[2] ?? String(call.body?.id);
}

export function runs(write: QueuedWrite, command: Command): boolean {
  return !isUpload(write) && resolveCall(write.call).commands.includes(command);
}

/** The ids of the records that exist only if this write succeeds. */
function createdBy(write: QueuedWrite): string[] {
  if (isUpload(write)) return [];
  const { method, body } = write.call;
  const ids = [method === 'POST' && body?.id, (body?.next as { id?: string } | null)?.id];
  return ids.filter((id) => typeof id === 'string');
}

export function dependsOn(write: QueuedWrite, earlier: QueuedWrite): boolean {
  const named = [targetOf(write), ...Object.values(write.call.body ?? {})];
  return createdBy(earlier).some((id) => named.includes(id));
}
