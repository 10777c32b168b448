import {
  answerNow,
  localDay,
  matching,
  Refusal,
  resolveCall,
  runCall,
  type Change,
  type Context,
  type Member,
  type Read,
  type StoredRecord,
  type SyncedCollection,
} from '@crm/domain';
import { isUpload, targetOf, type QueuedWrite } from '../queue/write';
import {
  EMPTY_TABLE,
  rowOf,
  rowsOf,
  withChanged,
  withRows,
  type Row,
  type Table,
  type Tables,
} from './table';

/** What the screens show: the confirmed records with the queued writes applied. */
export interface Drawing {
  shown: Tables;
  /** The records and photos that a queued write touches. */
  unsynced: Table<Row>;
}

function answerFrom(tables: Tables, read: Read): StoredRecord[] {
  if (read.collection === 'sales') return [];
  const table: Table<StoredRecord> = tables[read.collection];
  if (typeof read.where.id !== 'string') return matching(rowsOf(table), read);
  const record = rowOf(table, read.where.id);
  return record ? [record] : [];
}

/** Runs a write's commands as the server will. Throws their Refusal. */
export function judge(
  tables: Tables,
  actor: Member,
  { id, at, call }: Pick<QueuedWrite, 'id' | 'at' | 'call'>,
  redrawing: boolean,
): Change[] {
  let made = 0;
  const context: Context = {
    actor,
    now: at,
    today: () => localDay(at),
    // Only alerts for other members get their ids here, and those are never shown.
    newId: () => `${id}/${made++}`,
    redrawing,
  };
  return answerNow(runCall(call, context), (read) => answerFrom(tables, read)).changes;
}

export function withChanges(drawing: Drawing, write: QueuedWrite, changes: Change[]): Drawing {
  let { shown } = drawing;
  for (const { collection, id, after } of changes) {
    if (collection === 'sales') continue;
    const gone = after === null || ('deleted' in after && after.deleted);
    shown = withChanged(shown, collection, gone ? [] : [after], gone ? [id] : []);
  }
  const touched = [targetOf(write), ...changes.map((change) => change.id)];
  return {
    shown,
    unsynced: withRows(
      drawing.unsynced,
      touched.map((id) => ({ id })),
    ),
  };
}

/** A write that no longer holds here stays queued, undrawn: only the server can refuse it. */
export function withWrite(drawing: Drawing, actor: Member, write: QueuedWrite): Drawing {
  if (isUpload(write)) return withChanges(drawing, write, []);
  try {
    let { shown } = drawing;
    const collection = resolveCall(write.call).collection as SyncedCollection;
    if (write.base && !rowOf<Row>(shown[collection], write.base.id)) {
      shown = withChanged(shown, collection, [write.base]);
    }
    return withChanges({ ...drawing, shown }, write, judge(shown, actor, write, true));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return withChanges(drawing, write, []);
  }
}

export function draw(confirmed: Tables, actor: Member, queue: readonly QueuedWrite[]): Drawing {
  return queue
    .filter((write) => !write.refused)
    .reduce<Drawing>((drawing, write) => withWrite(drawing, actor, write), {
      shown: confirmed,
      unsynced: EMPTY_TABLE,
    });
}
