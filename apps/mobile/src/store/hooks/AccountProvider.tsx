import type { ReactElement, ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { Account } from '../account';
import { AccountContext } from './session';

type AccountProviderProps = { account: Account; children: ReactNode };

export function AccountProvider({ account, children }: AccountProviderProps): ReactElement {
  return (
    <AccountContext value={account}>
      <Provider store={account.store}>{children}</Provider>
    </AccountContext>
  );
}
