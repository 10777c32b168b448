import { useSyncExternalStore } from 'react';
import { appUpdates } from '@/services/appUpdates';

export function useUpdateReady(): boolean {
  return useSyncExternalStore(appUpdates.onReady, appUpdates.isReady);
}
