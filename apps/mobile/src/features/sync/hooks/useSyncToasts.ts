import { useEffect } from 'react';
import { showToast } from '@/services/toast';
import { useAccountState } from '@/store';
import { useUpdateReady } from './useUpdateReady';

/** Tells the user, wherever they are, of refused or unstored work, and of a new version. */
export function useSyncToasts(): void {
  const refusal = useAccountState(({ sync }) => sync.refusal);
  const unsaved = useAccountState(({ sync }) => sync.queueUnsaved);
  const updateReady = useUpdateReady();
  useEffect(() => {
    if (updateReady) showToast('A new version is ready. Open Sync to start it.', 'info');
  }, [updateReady]);
  useEffect(() => {
    if (refusal) showToast(`Not sent: ${refusal.message}`, 'error');
  }, [refusal]);
  useEffect(() => {
    if (unsaved)
      showToast('Could not save on this device. Keep the app open until it syncs.', 'error');
  }, [unsaved]);
}
