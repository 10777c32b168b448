import type { Instant } from '@crm/domain';
import { useSyncExternalStore } from 'react';
import type { Stop } from '@/services/device';
import { formatAgo } from '@/services/format';

const TICK_MS = 30_000;

function onTick(listener: () => void): Stop {
  const timer = setInterval(listener, TICK_MS);
  return () => clearInterval(timer);
}

/** "5 minutes ago", kept true for as long as it shows. */
export function useAgo(at: Instant): string {
  return useSyncExternalStore(onTick, () => formatAgo(at));
}
