import type { Stop } from './device';
import type { Lifecycle } from './lifecycle';
import { createLocks } from './locks';

function listen(events: Record<string, (event: Event) => unknown>): Stop {
  const listening = new AbortController();
  for (const [name, listener] of Object.entries(events)) {
    window.addEventListener(name, listener, { signal: listening.signal });
  }
  return () => listening.abort();
}

const isInForeground = (): boolean => document.visibilityState === 'visible';

export const lifecycle: Lifecycle = {
  // Browsers offer Web Locks only on HTTPS and localhost.
  withLock: window.isSecureContext
    ? async (name, work) => await navigator.locks.request(`crm/${name}`, work)
    : createLocks(),
  onOtherTabWrite: (listener) =>
    listen({ storage: (event) => listener((event as StorageEvent).key ?? '') }),
  onWake: (listener) =>
    listen({ online: listener, visibilitychange: () => isInForeground() && listener() }),
  onHide: (listener) =>
    listen({ pagehide: listener, visibilitychange: () => !isInForeground() && listener() }),
  isInForeground,
};
