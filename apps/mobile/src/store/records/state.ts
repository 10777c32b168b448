import type { Dealership, Member } from '@crm/domain';
import { createAction, type Reducer } from '@reduxjs/toolkit';
import { byOrder, type QueuedWrite } from '../queue/write';
import { draw, type Drawing } from './draw';
import { EMPTY_TABLE, EMPTY_TABLES, rowOf, type Tables } from './table';

export interface RecordsState extends Drawing {
  me: Member;
  dealership: Dealership;
  /** What the server has said. */
  confirmed: Tables;
  /** False until the phone holds a first download, so that no list claims to be empty. */
  loaded: boolean;
  /** In order: the writes that wait and those in "Not sent". */
  queue: readonly QueuedWrite[];
}

export interface QueueEdit {
  put?: readonly QueuedWrite[];
  removed?: readonly string[];
}

type Revision = QueueEdit & Partial<Pick<RecordsState, 'confirmed' | 'dealership' | 'loaded'>>;

/** A new write and the drawing that includes it. Costs the same however long the queue is. */
export const writeAdded = createAction<{ write: QueuedWrite; drawing: Drawing }>('records/added');
/** Changes to queued writes that leave their effect and their order as they are. */
export const queueAnnotated = createAction<QueueEdit>('records/annotated');
/** Changes to the confirmed records or the queue, after which all is drawn again. */
export const recordsRevised = createAction<Revision>('records/revised');

function edited(queue: readonly QueuedWrite[], edit: QueueEdit): readonly QueuedWrite[] {
  const { put = [], removed = [] } = edit;
  if (put.length + removed.length === 0) return queue;
  const replaced = new Set([...removed, ...put.map((write) => write.id)]);
  return [...queue.filter((write) => !replaced.has(write.id)), ...put].sort(byOrder);
}

/** Nothing moves, so there is no sorting; searching from the end finds a note edit at once. */
function annotated(before: readonly QueuedWrite[], edit: QueueEdit): readonly QueuedWrite[] {
  const queue = before.slice();
  const replace = (id: string, ...by: QueuedWrite[]): void => {
    const index = queue.findLastIndex((write) => write.id === id);
    if (index >= 0) queue.splice(index, 1, ...by);
  };
  for (const write of edit.put ?? []) replace(write.id, write);
  for (const id of edit.removed ?? []) replace(id);
  return queue;
}

function revised(state: RecordsState, revision: Revision): RecordsState {
  const { confirmed = state.confirmed, dealership = state.dealership } = revision;
  const { loaded = state.loaded } = revision;
  const queue = edited(state.queue, revision);
  const me = rowOf(confirmed.members, state.me.id) ?? state.me;
  const unchanged = confirmed === state.confirmed && queue === state.queue;
  const drawing = unchanged ? state : draw(confirmed, me, queue);
  return { ...drawing, me, dealership, confirmed, loaded, queue };
}

/** Not a slice: Immer would walk and freeze thousands of rows that are immutable already. */
export function recordsReducer(me: Member, dealership: Dealership): Reducer<RecordsState> {
  const empty = { confirmed: EMPTY_TABLES, shown: EMPTY_TABLES, unsynced: EMPTY_TABLE };
  const initial: RecordsState = { me, dealership, ...empty, loaded: false, queue: [] };
  return (state = initial, action) => {
    if (writeAdded.match(action)) {
      const { write, drawing } = action.payload;
      return { ...state, ...drawing, queue: [...state.queue, write] };
    }
    if (queueAnnotated.match(action)) {
      return { ...state, queue: annotated(state.queue, action.payload) };
    }
    return recordsRevised.match(action) ? revised(state, action.payload) : state;
  };
}
