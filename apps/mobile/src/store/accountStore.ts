import type { Dealership, Member } from '@crm/domain';
import { configureStore, Tuple, type Store } from '@reduxjs/toolkit';
import type { Device } from '@/services/device';
import { draftsReducer, type DraftStatus } from './drafts/state';
import { recordsReducer, type RecordsState } from './records/state';
import { syncReducer, type SyncState } from './sync/state';

export interface AccountState {
  records: RecordsState;
  sync: SyncState;
  drafts: Record<string, DraftStatus>;
}

export type AccountStore = Store<AccountState>;

/** What each part of an account works with. */
export interface AccountScope {
  store: AccountStore;
  device: Device;
  /** Starts every storage key of this member on this server. */
  prefix: string;
}

/** Each sign-in has a store of its own, so nothing of one member's can show up as another's. */
export function createAccountStore(me: Member, dealership: Dealership): AccountStore {
  return configureStore({
    reducer: { records: recordsReducer(me, dealership), sync: syncReducer, drafts: draftsReducer },
    // The default checks walk the whole state on each action.
    middleware: () => new Tuple(),
    devTools: false,
  });
}

export function nowOn(device: Device): string {
  return new Date(device.now()).toISOString();
}
