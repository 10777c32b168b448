import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { lifecycle } from '@/services/lifecycle';
import { notifier, type NotifyPermission } from '@/services/notifications';

const KEY = 'crm/reminders';

/** These belong to the device, as the permission does. */
const DEFAULT_CHOICES = { visits: true, tasks: true, assignments: true, offerAnswered: false };

export type ReminderChoices = typeof DEFAULT_CHOICES;
export type ReminderSettings = ReminderChoices & { permission: NotifyPermission };

let settings: ReminderSettings | null = null;
const listeners = new Set<() => void>();

function publish(next: ReminderSettings): void {
  settings = next;
  listeners.forEach((listener) => listener());
}

async function readChoices(): Promise<ReminderChoices> {
  try {
    return { ...DEFAULT_CHOICES, ...JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}') };
  } catch {
    return DEFAULT_CHOICES;
  }
}

async function refresh(): Promise<void> {
  const permission = await notifier.permission().catch(() => 'unavailable' as const);
  publish({ ...(await readChoices()), permission });
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) void refresh();
  listeners.add(listener);
  // The permission may have been changed in the system's settings meanwhile.
  const stopWaking = lifecycle.onWake(() => void refresh());
  return () => {
    listeners.delete(listener);
    stopWaking();
  };
}

export async function chooseReminders(changes: Partial<ReminderChoices>): Promise<void> {
  if (!settings) return;
  const { permission, ...choices } = { ...settings, ...changes };
  publish({ ...choices, permission });
  await AsyncStorage.setItem(KEY, JSON.stringify(choices));
}

export async function allowNotifications(): Promise<void> {
  await notifier.askPermission();
  await chooseReminders({ offerAnswered: true });
  await refresh();
}

/** Null until they are read. They are read afresh, as a new object, whenever the app wakes. */
export function useReminderSettings(): ReminderSettings | null {
  return useSyncExternalStore(subscribe, () => settings);
}
