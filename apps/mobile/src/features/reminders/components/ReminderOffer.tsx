import { VISIT_LEAD_MINUTES } from '@crm/domain';
import type { ReactElement } from 'react';
import { AppText, Box, Button, Card } from '@/components/ui';
import { notifier } from '@/services/notifications';
import { attempt } from '@/store';
import {
  allowNotifications,
  chooseReminders,
  useReminderSettings,
} from '../hooks/useReminderSettings';

/** The system's prompt comes only from a tap here or in Settings, so it never meets a check-in. */
export function ReminderOffer(): ReactElement | null {
  const settings = useReminderSettings();
  if (!notifier.worksWhenClosed || settings?.permission !== 'undecided' || settings.offerAnswered) {
    return null;
  }
  return (
    <Card>
      <AppText variant="detail">
        Get a reminder {VISIT_LEAD_MINUTES} minutes before each visit, and when a task is due.
      </AppText>
      <Box className="flex-row flex-wrap justify-end gap-2">
        <Button
          variant="text"
          label="Not now"
          onPress={() => void attempt(() => chooseReminders({ offerAnswered: true }))}
        />
        <Button
          variant="secondary"
          label="Turn on reminders"
          onPress={() => void attempt(allowNotifications)}
        />
      </Box>
    </Card>
  );
}
