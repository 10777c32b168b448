// The phone's side of expo-notifications: it delivers by the clock, whether or not the app runs.
type Request = {
  identifier: string;
  content: any;
  trigger: { date?: Date; channelId?: string } | null;
};

const pending = new Map<string, { request: Request; timer: ReturnType<typeof setTimeout> }>();
const tapListeners = new Set<(response: unknown) => void>();
const channels = new Set<string>();
let lastResponse: unknown = null;

export const phone = {
  permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  prompts: 0,
  delivered: [] as Request[],
  pending: () => [...pending.values()].map(({ request }) => request),
  hasChannel: (id = '') => channels.has(id),
  tap(request: Request) {
    lastResponse = { notification: { request } };
    tapListeners.forEach((listener) => listener(lastResponse));
  },
  reset() {
    Object.assign(phone, { permission: 'undetermined', prompts: 0, delivered: [] });
    lastResponse = null;
    channels.clear();
    void cancelAllScheduledNotificationsAsync();
  },
};

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async (id: string) => void channels.add(id);

export async function getPermissionsAsync() {
  const status = phone.permission;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export async function requestPermissionsAsync() {
  phone.prompts += 1;
  if (phone.permission === 'undetermined') phone.permission = 'granted';
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(given: Omit<Request, 'identifier'>) {
  const request = { identifier: String(Math.random()), ...given };
  const deliver = () => {
    pending.delete(request.identifier);
    phone.delivered.push(request);
  };
  const date = request.trigger?.date;
  if (!date) deliver();
  else pending.set(request.identifier, { request, timer: setTimeout(deliver, +date - Date.now()) });
  return request.identifier;
}

export const getAllScheduledNotificationsAsync = async () => phone.pending();

export async function cancelScheduledNotificationAsync(identifier: string) {
  clearTimeout(pending.get(identifier)?.timer);
  pending.delete(identifier);
}

export async function cancelAllScheduledNotificationsAsync() {
  await Promise.all([...pending.keys()].map(cancelScheduledNotificationAsync));
}

export const dismissAllNotificationsAsync = async () => void (phone.delivered = []);

export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => void (lastResponse = null);

export function addNotificationResponseReceivedListener(listener: (response: unknown) => void) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
