import type { Instant } from '@crm/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface LaneStatus {
  running: boolean;
  /** Why the last try failed; null once one succeeds. */
  trouble: { kind: 'no_connection' | 'server'; message: string; at: Instant } | null;
  /** Failed tries in a row. */
  failures: number;
}

export interface SyncState {
  text: LaneStatus;
  photos: LaneStatus;
  lastSyncAt: Instant | null;
  /** The visit, open on the server, whose outcome a queued check-in is waiting for. */
  heldByVisitId: string | null;
  /** The newest refusal, to be announced once. */
  refusal: { writeId: string; message: string } | null;
  /** A queued write could not be stored, so closing the app before it is sent would lose it. */
  queueUnsaved: boolean;
  /** Stored writes that this version cannot read. They are left as they are. */
  unreadableWrites: number;
}

const idle: LaneStatus = { running: false, trouble: null, failures: 0 };

const initialState: SyncState = {
  text: idle,
  photos: idle,
  lastSyncAt: null,
  heldByVisitId: null,
  refusal: null,
  queueUnsaved: false,
  unreadableWrites: 0,
};

export const {
  reducer: syncReducer,
  actions: { syncNoted },
} = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncNoted(state, { payload }: PayloadAction<Partial<SyncState>>) {
      Object.assign(state, payload);
    },
  },
});
