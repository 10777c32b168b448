import { useState, type ReactElement } from 'react';
import { HeaderSlots, StackedScreens } from '@/components/layout';
import { SyncButton } from '@/features/sync';
import { AccountProvider, QuietWhileHidden, useSession, useSessionState } from '@/store';
import { MemberMenu } from '../components/MemberMenu';
import { Watchers } from '../components/Watchers';

/** The frame around every signed-in screen. */
export function MemberPages(): ReactElement | null {
  const { account } = useSession();
  const { phase } = useSessionState();
  const [menuOpen, setMenuOpen] = useState(false);
  const [slots] = useState({ right: <SyncButton />, openMenu: () => setMenuOpen(true) });
  if (phase !== 'ready' || !account) return null;
  return (
    <AccountProvider key={account.store.getState().records.me.id} account={account}>
      <HeaderSlots value={slots}>
        <StackedScreens
          wrap={({ navigation, children }) => (
            <QuietWhileHidden screen={navigation}>{children}</QuietWhileHidden>
          )}
        />
      </HeaderSlots>
      <MemberMenu visible={menuOpen} onClose={() => setMenuOpen(false)} />
      <Watchers />
    </AccountProvider>
  );
}
