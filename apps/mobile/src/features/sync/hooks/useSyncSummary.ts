import { shallowEqual } from 'react-redux';
import type { IconName } from '@/components/ui';
import { useAccountState, type AccountState } from '@/store';
import type { Tone } from '@/theme';
import { notSentCount, waitingCount } from './counts';
import { useUpdateReady } from './useUpdateReady';

export interface SyncSummary {
  label: string;
  icon: IconName;
  tone: Tone;
  count: number;
}

const UPDATE_READY: SyncSummary = {
  label: 'New version',
  icon: 'arrow-up-circle',
  tone: 'blue',
  count: 0,
};

function summarize(state: AccountState): SyncSummary {
  const { text, queueUnsaved, lastSyncAt } = state.sync;
  const [waiting, notSent] = [waitingCount(state), notSentCount(state)];
  const offline = text.trouble?.kind === 'no_connection';
  if (queueUnsaved)
    return { label: 'Could not save', icon: 'warning', tone: 'red', count: waiting };
  if (notSent > 0) {
    return { label: `${notSent} not sent`, icon: 'alert-circle', tone: 'red', count: notSent };
  }
  const icon = offline ? 'cloud-offline-outline' : 'cloud-upload-outline';
  if (waiting > 0) return { label: `${waiting} waiting`, icon, tone: 'amber', count: waiting };
  if (offline) return { label: 'Offline', icon, tone: 'grey', count: 0 };
  if (text.trouble) {
    return { label: 'Server trouble', icon: 'warning-outline', tone: 'amber', count: 0 };
  }
  if (!lastSyncAt) {
    return { label: 'Downloading', icon: 'cloud-download-outline', tone: 'blue', count: 0 };
  }
  return { label: 'Up to date', icon: 'cloud-done-outline', tone: 'green', count: 0 };
}

/** The one thing most worth knowing about sync. */
export function useSyncSummary(): SyncSummary {
  const summary = useAccountState(summarize, shallowEqual);
  return useUpdateReady() && summary.tone === 'green' ? UPDATE_READY : summary;
}
