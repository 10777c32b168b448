import { confirm } from '@/components/ui';
import { countOf } from '@/services/format';
import { useAccount, useSession } from '@/store';
import { notSentCount, waitingCount } from './counts';

/** Signs out, first asking if there is work that the server does not have. */
export function useSignOut(): () => Promise<void> {
  const session = useSession();
  const account = useAccount();
  return async () => {
    await account.notes.commit();
    const state = account.store.getState();
    const unsent = waitingCount(state) + notSentCount(state) + account.notes.visitIds().length;
    const fate = state.sync.queueUnsaved
      ? 'This device could not store all of it, so signing out now loses work.'
      : 'Your work stays on this device, and is sent when you sign in here again.';
    const agreed =
      unsent === 0 ||
      (await confirm({
        title: `Sign out with ${countOf(unsent, 'unsynced change')}?`,
        message: fate,
        confirmLabel: 'Sign out',
        destructive: true,
      }));
    if (agreed) await session.signOut();
  };
}
