import { addDays, localDay, localInstant, type Day } from '@crm/domain';
import { useSyncExternalStore } from 'react';
import type { Stop } from '@/services/device';
import { lifecycle } from '@/services/lifecycle';

const today = (): Day => localDay(new Date());

function watchMidnight(onDay: () => void): Stop {
  let timer: ReturnType<typeof setTimeout>;
  const check = (): void => {
    clearTimeout(timer);
    timer = setTimeout(check, Date.parse(localInstant(addDays(today(), 1), '00:00')) - Date.now());
    onDay();
  };
  check();
  // Timers stand still while a phone sleeps.
  const stopWaking = lifecycle.onWake(check);
  return () => {
    clearTimeout(timer);
    stopWaking();
  };
}

// Every row of a list asks for the day, so they all share one watch.
const listeners = new Set<() => void>();
let stopWatching: Stop | undefined;

function onNewDay(listener: () => void): Stop {
  if (listeners.size === 0) stopWatching = watchMidnight(() => listeners.forEach((tell) => tell()));
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopWatching?.();
  };
}

/** The day on this device, rolling over at its midnight. */
export function useToday(): Day {
  return useSyncExternalStore(onNewDay, today);
}
