import type { AppUpdates } from './appUpdates';
import { lifecycle } from './lifecycle';

const listeners = new Set<() => void>();
let ready = false;

export const appUpdates: AppUpdates = {
  watch() {
    // Browsers offer service workers only on HTTPS and localhost; the dev server builds none.
    if (!('serviceWorker' in navigator) || __DEV__) return () => undefined;
    const { serviceWorker } = navigator;
    let isFirstInstall = serviceWorker.controller === null;
    serviceWorker.oncontrollerchange = () => {
      ready = !isFirstInstall;
      isFirstInstall = false;
      listeners.forEach((listener) => listener());
    };
    const check = (): void => {
      serviceWorker
        .register('/sw.js')
        .then((registration) => registration.update())
        .catch(() => undefined);
    };
    check();
    return lifecycle.onWake(check);
  },
  onReady(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  isReady: () => ready,
  reload: () => window.location.reload(),
};
