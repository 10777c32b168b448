import type { Instant } from '@crm/domain';
import type { Stop } from '../device';

export interface Announcement {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

export type TimedAnnouncement = Announcement & { at: Instant };

export type NotifyPermission = 'granted' | 'undecided' | 'denied' | 'unavailable';

export interface Notifier {
  /** Whether reminders come with the app closed. Where they do, they need the permission. */
  worksWhenClosed: boolean;
  permission(): Promise<NotifyPermission>;
  /** Shows the system's prompt. Only ever call this from a button that says so. */
  askPermission(): Promise<void>;
  /** Makes these the only pending ones. Never prompts. */
  schedule(announcements: readonly TimedAnnouncement[]): Promise<void>;
  /** Never prompts: without the permission it is a toast. */
  announce(announcement: Announcement): Promise<void>;
  /** Removes all that is pending or showing. */
  clear(): Promise<void>;
  /** Tells of each tap, including one that started the app. */
  onOpen(listener: (path: string) => void): Stop;
  /** Present where the user must allow reminders to be on the minute. */
  allowExactTimes?(): Promise<void>;
}
