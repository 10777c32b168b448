import type { Stop } from './device';

export interface AppUpdates {
  /** Keeps the app itself available offline, and looks out for new versions. */
  watch(): Stop;
  onReady(listener: () => void): Stop;
  /** A new version has been downloaded and starts with the next reload. */
  isReady(): boolean;
  reload(): void;
}

const stopNothing = (): void => undefined;

/** A phone gets its new versions by being installed again. */
export const appUpdates: AppUpdates = {
  watch: () => stopNothing,
  onReady: () => stopNothing,
  isReady: () => false,
  reload: stopNothing,
};
