import type { Alert, Reminder } from '@crm/domain';
import { countOf, formatTime } from '@/services/format';
import type { Announcement, TimedAnnouncement } from '@/services/notifications';

/** More assignments than this at once, as when customers change hands, are announced together. */
const MOST_SINGLY = 3;

const joined = (...parts: (string | null)[]): string => parts.filter(Boolean).join(' · ');

export function ofReminder({ at, about, record }: Reminder): TimedAnnouncement {
  const path = `/${about}/${record.id}`;
  if (about === 'tasks') {
    return { at, path, title: 'Task due today', body: joined(record.title, record.customerName) };
  }
  const title = `Visit at ${formatTime(record.scheduledAt)}`;
  return { at, path, title, body: joined(record.customerName, record.purpose) };
}

export function ofAlerts(alerts: readonly Alert[]): Announcement[] {
  return (['issues', 'tasks'] as const).flatMap((about) => {
    const noun = about === 'issues' ? 'Issue' : 'Task';
    const own = alerts.filter((alert) => alert.about === about);
    if (own.length > MOST_SINGLY) {
      const title = `${countOf(own.length, noun.toLowerCase())} assigned to you`;
      return [{ path: `/${about}`, title, body: `Open ${noun}s to see them.` }];
    }
    return own.map(({ recordId, summary }) => ({
      path: `/${about}/${recordId}`,
      title: `${noun} assigned to you`,
      body: summary,
    }));
  });
}
