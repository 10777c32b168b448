import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createLocks } from '../locks';
import { inApp } from './inApp';
import type { Announcement, Notifier, NotifyPermission, TimedAnnouncement } from './types';

const channelId = 'reminders';
const ANDROID_12 = 31;

const withLock = createLocks();
/** A rebuild that overlapped a sign-out would leave reminders behind. */
const inTurn = (work: () => Promise<void>): Promise<void> => withLock('pending', work);

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs a channel before it will prompt or notify. */
async function prepareChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Reminders and assignments',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function permission(): Promise<NotifyPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undecided' : 'denied';
}

function contentOf({ title, body, path }: Announcement): Notifications.NotificationContentInput {
  return { title, body, data: { path }, sound: true };
}

/** Holds all that a reminder says, so that one which has not changed can be left alone. */
function identifierOf({ at, path, title, body }: TimedAnnouncement): string {
  return [at, path, title, body].join('|');
}

async function replacePending(announcements: readonly TimedAnnouncement[]): Promise<void> {
  if ((await permission()) !== 'granted') return;
  await prepareChannel();
  const toAdd = new Map(announcements.map((one) => [identifierOf(one), one]));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!toAdd.delete(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const [identifier, announcement] of toAdd) {
    const date = new Date(announcement.at);
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: contentOf(announcement),
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId },
    });
  }
}

function openTapped(response: Notifications.NotificationResponse | null): void {
  const path = response?.notification.request.content.data?.path;
  if (typeof path !== 'string') return;
  Notifications.clearLastNotificationResponse();
  inApp.open(path);
}

export const notifier: Notifier = {
  worksWhenClosed: true,
  permission,
  async askPermission() {
    await prepareChannel();
    await Notifications.requestPermissionsAsync();
  },
  schedule: (announcements) => inTurn(() => replacePending(announcements)),
  announce: (announcement) =>
    inTurn(async () => {
      if ((await permission()) !== 'granted') return inApp.announce(announcement);
      await prepareChannel();
      const trigger = Platform.OS === 'android' ? { channelId } : null;
      await Notifications.scheduleNotificationAsync({ content: contentOf(announcement), trigger });
    }),
  clear: () =>
    inTurn(async () => {
      inApp.clear();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),
  onOpen(listener) {
    const stop = inApp.onOpen(listener);
    const subscription = Notifications.addNotificationResponseReceivedListener(openTapped);
    openTapped(Notifications.getLastNotificationResponse());
    return () => {
      stop();
      subscription.remove();
    };
  },
  ...(Platform.OS === 'android' &&
    Platform.Version >= ANDROID_12 && {
      allowExactTimes: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
    }),
};
