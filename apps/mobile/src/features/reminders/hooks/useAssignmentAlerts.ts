import { commands } from '@crm/domain';
import { useEffect, useRef } from 'react';
import { notifier } from '@/services/notifications';
import { attempt, useAccount, useLoaded, useRecordsWhere } from '@/store';
import { ofAlerts } from '../announcements';
import type { ReminderSettings } from './useReminderSettings';

/** Announces each assignment once. With the switch off they pass in silence, and stay passed. */
export function useAssignmentAlerts(settings: ReminderSettings | null): void {
  const account = useAccount();
  const loaded = useLoaded();
  const alerts = useRecordsWhere('alerts', ({ announced }) => !announced);
  // A refused mark makes its alert unannounced again.
  const handled = useRef(new Set<string>());

  useEffect(() => {
    if (!settings || !loaded) return;
    const fresh = alerts.filter(({ id }) => !handled.current.has(id));
    for (const { id } of fresh) {
      handled.current.add(id);
      void attempt(() => account.submit(commands.markAlertAnnounced, id, { announced: true }));
    }
    if (!settings.assignments) return;
    for (const announcement of ofAlerts(fresh)) notifier.announce(announcement).catch(console.warn);
  }, [account, alerts, loaded, settings]);
}
