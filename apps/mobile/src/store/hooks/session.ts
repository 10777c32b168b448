import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Account } from '../account';
import type { Session } from '../session/session';
import type { SessionState } from '../session/state';

export const SessionContext = createContext<Session | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession needs a SessionContext above it');
  return session;
}

export function useSessionState(): SessionState {
  const { store } = useSession();
  return useSyncExternalStore(store.subscribe, store.getState);
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount needs an AccountProvider above it');
  return account;
}
