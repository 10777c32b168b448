import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `saving` lasts until a new draft is first stored. */
export type DraftStatus = 'saving' | 'saved' | 'failed';

/** Statuses only. The text stays out of Redux, so that a keystroke wakes no other screen. */
export const {
  reducer: draftsReducer,
  actions: { draftNoted },
} = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, DraftStatus>,
  reducers: {
    draftNoted(state, { payload }: PayloadAction<{ name: string; status: DraftStatus | null }>) {
      if (payload.status) state[payload.name] = payload.status;
      else delete state[payload.name];
    },
  },
});
