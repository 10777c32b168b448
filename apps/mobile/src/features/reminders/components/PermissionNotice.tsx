import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Notice, type Action } from '@/components/ui';
import { notifier, type NotifyPermission } from '@/services/notifications';
import { attempt } from '@/store';
import { allowNotifications } from '../hooks/useReminderSettings';

const IN_BROWSER = 'In a browser, reminders appear only while the app is open.';

const action = (label: string, run: () => Promise<void>): Action => ({
  label,
  onPress: () => void attempt(run),
});

const allow = action('Allow notifications', allowNotifications);

type Props = { permission: NotifyPermission };

export function PermissionNotice({ permission }: Props): ReactElement | null {
  if (!notifier.worksWhenClosed) {
    return <Notice message={IN_BROWSER} action={permission === 'undecided' ? allow : undefined} />;
  }
  if (permission !== 'granted') {
    const openSettings = action('Open phone settings', () => Linking.openSettings());
    return (
      <Notice
        kind="warning"
        message="You get no reminders until this phone allows notifications."
        action={permission === 'undecided' ? allow : openSettings}
      />
    );
  }
  if (!notifier.allowExactTimes) return null;
  return (
    <Notice
      message="Android may deliver reminders late unless this app may set alarms."
      action={action('Open Alarms & reminders', notifier.allowExactTimes)}
    />
  );
}
