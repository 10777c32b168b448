import type { ReactElement } from 'react';
import { useSyncToasts } from '@/features/sync';

/** What runs for as long as someone is signed in, whichever screen they are on. */
export function Watchers(): ReactElement | null {
  useSyncToasts();
  return null;
}
