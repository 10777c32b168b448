import { addDays, localDay, localInstant, type Day } from '@crm/domain';
import { useSyncExternalStore } from 'react';
import { lifecycle } from '@/services/lifecycle';

const today = (): Day => localDay(new Date());

function onNewDay(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const check = (): void => {
    clearTimeout(timer);
    timer = setTimeout(check, Date.parse(localInstant(addDays(today(), 1), '00:00')) - Date.now());
    listener();
  };
  check();
  // Timers stand still while a phone sleeps.
  const stopWaking = lifecycle.onWake(check);
  return () => {
    clearTimeout(timer);
    stopWaking();
  };
}

/** The day on this device, rolling over at its midnight. */
export function useToday(): Day {
  return useSyncExternalStore(onNewDay, today);
}
