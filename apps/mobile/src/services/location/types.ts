import type { NoFixReason, Point } from '@crm/domain';

export interface Fix extends Point {
  accuracyM: number | null;
  mocked: boolean;
  /** When the position was measured, in milliseconds since 1970. */
  takenAt: number;
}

export type FixResult = Fix | NoFixReason;

/**
 * What the platform says. `not_granted` could be a denial or a one-time grant that has lapsed:
 * Android and browsers report the two alike.
 */
export type PlatformPermission = 'granted' | 'unasked' | 'not_granted' | 'blocked';

/** The platform's side of finding a position. Any of its calls may fail or never answer. */
export interface Locator {
  servicesOn(): Promise<boolean>;
  permission(): Promise<PlatformPermission>;
  /** Shows the system's prompt. */
  ask(): Promise<PlatformPermission>;
  /** Ways to measure the position now, to be tried side by side. */
  sources: readonly (() => Promise<FixResult>)[];
  lastKnown(): Promise<Fix | null>;
  /** The words for a button that calls `openSettings`. */
  settingsLabel: string;
  openSettings(): Promise<void>;
}

/** How long a check-in's fix may take, counted from the permission answer. */
export const FIX_WAIT_MS = 10_000;
