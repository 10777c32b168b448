export { notifier } from './notifier';
export type { Announcement, NotifyPermission, TimedAnnouncement } from './types';
