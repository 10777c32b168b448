import { useEffect } from 'react';
import { showToast } from '@/services/toast';
import { useAccountState } from '@/store';

/** Tells the user, wherever they are, when their work is refused or could not be stored. */
export function useSyncToasts(): void {
  const refusal = useAccountState(({ sync }) => sync.refusal);
  const unsaved = useAccountState(({ sync }) => sync.queueUnsaved);
  useEffect(() => {
    if (refusal) showToast(`Not sent: ${refusal.message}`, 'error');
  }, [refusal]);
  useEffect(() => {
    if (unsaved)
      showToast('Could not save on this device. Keep the app open until it syncs.', 'error');
  }, [unsaved]);
}
