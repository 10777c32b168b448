import { planReminders } from '@crm/domain';
import { useEffect } from 'react';
import { notifier } from '@/services/notifications';
import { useAccount, useLoaded, useMe, useRecords, useSession, useToday } from '@/store';
import { ofReminder } from '../announcements';
import type { ReminderSettings } from './useReminderSettings';

/** Keeps the rebuild out of the tap that changed a visit. */
const REBUILD_AFTER_MS = 300;

/** Keeps the device's pending reminders equal to the member's visits and tasks. */
export function useScheduledReminders(settings: ReminderSettings | null): void {
  const session = useSession();
  const account = useAccount();
  const memberId = useMe().id;
  const loaded = useLoaded();
  const visits = useRecords('visits');
  const tasks = useRecords('tasks');
  // Only the soonest are scheduled, so the plan also moves on with each day and each wake.
  const today = useToday();

  useEffect(() => {
    if (!settings || !loaded) return;
    const timer = setTimeout(() => {
      const work = { visits: settings.visits ? visits : [], tasks: settings.tasks ? tasks : [] };
      const plan = planReminders(work, memberId, account.now());
      notifier.schedule(plan.map(ofReminder)).catch(console.warn);
    }, REBUILD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [account, loaded, memberId, settings, tasks, today, visits]);

  useEffect(
    () => () => {
      // Android also unmounts the app when it is closed, and its reminders must outlive that.
      if (session.account !== account) notifier.clear().catch(console.warn);
    },
    [account, session],
  );
}
