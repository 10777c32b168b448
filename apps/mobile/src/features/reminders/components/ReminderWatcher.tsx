import { router } from 'expo-router';
import { useEffect } from 'react';
import { notifier } from '@/services/notifications';
import { useAssignmentAlerts } from '../hooks/useAssignmentAlerts';
import { useReminderSettings } from '../hooks/useReminderSettings';
import { useScheduledReminders } from '../hooks/useScheduledReminders';

/** Runs the notifications for as long as a member is signed in. */
export function ReminderWatcher(): null {
  const settings = useReminderSettings();
  useScheduledReminders(settings);
  useAssignmentAlerts(settings);
  useEffect(() => notifier.onOpen((path) => router.push(path)), []);
  return null;
}
