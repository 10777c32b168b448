import type { ReactElement } from 'react';
import { ReminderWatcher } from '@/features/reminders';
import { useSyncToasts } from '@/features/sync';
import { HeldCheckInPrompt } from '@/features/visits';

/** What runs for as long as someone is signed in, whichever screen they are on. */
export function Watchers(): ReactElement {
  useSyncToasts();
  return (
    <>
      <HeldCheckInPrompt />
      <ReminderWatcher />
    </>
  );
}
