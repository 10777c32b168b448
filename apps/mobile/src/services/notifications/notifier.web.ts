import { inApp } from './inApp';
import type { Announcement, Notifier, NotifyPermission, TimedAnnouncement } from './types';

/** Timers stand still while a computer sleeps, so the clock is read at least this often. */
const LONGEST_WAIT_MS = 30_000;
/** A reminder slept through by more than this is of no use. */
const TOO_LATE_MS = 30 * 60_000;

let pending: readonly TimedAnnouncement[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;
const showing = new Set<Notification>();

function permission(): NotifyPermission {
  if (!('Notification' in window) || !window.isSecureContext) return 'unavailable';
  return Notification.permission === 'default' ? 'undecided' : Notification.permission;
}

function announce(announcement: Announcement): void {
  inApp.announce(announcement);
  if (permission() !== 'granted') return;
  const { title, body, path } = announcement;
  try {
    // The tag makes one notification of what several tabs announce.
    const notification = new Notification(title, { body, tag: `${path}|${title}` });
    showing.add(notification);
    notification.onclose = () => showing.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      inApp.open(path);
    };
  } catch {
    // Chrome on Android lets only a service worker notify. The toast stands.
  }
}

function announceDue(): void {
  clearTimeout(timer);
  const now = Date.now();
  const waitFor = ({ at }: TimedAnnouncement): number => Date.parse(at) - now;
  pending.filter((one) => waitFor(one) <= 0 && waitFor(one) > -TOO_LATE_MS).forEach(announce);
  pending = pending.filter((one) => waitFor(one) > 0);
  if (pending.length === 0) return;
  timer = setTimeout(announceDue, Math.min(LONGEST_WAIT_MS, ...pending.map(waitFor)));
}

/** A browser schedules nothing, so reminders come from a timer while the app is open. */
export const notifier: Notifier = {
  worksWhenClosed: false,
  permission: async () => permission(),
  askPermission: async () => void (await Notification.requestPermission()),
  async schedule(announcements) {
    // A background tab's timer runs late, and what fell due meanwhile is not in the new plan.
    announceDue();
    pending = announcements;
    announceDue();
  },
  announce: async (announcement) => announce(announcement),
  async clear() {
    pending = [];
    inApp.clear();
    showing.forEach((notification) => notification.close());
  },
  onOpen: inApp.onOpen,
};
