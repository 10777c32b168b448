import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  /** `joining`: signed in, but not yet a member of a dealership. */
  phase: 'starting' | 'signed_out' | 'joining' | 'ready';
  /** The server's origin, without `/api`. */
  serverUrl: string;
  /** Why the user is back at Sign-in, if they did not ask to be. */
  notice: string | null;
}

const initialState: SessionState = { phase: 'starting', serverUrl: '', notice: null };

export const {
  reducer: sessionReducer,
  actions: { sessionNoted },
} = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionNoted(state, { payload }: PayloadAction<Partial<SessionState>>) {
      Object.assign(state, payload);
    },
  },
});
