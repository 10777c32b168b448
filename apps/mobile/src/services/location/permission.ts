import AsyncStorage from '@react-native-async-storage/async-storage';
import { locator } from './locator';
import type { PlatformPermission } from './types';
import { within } from './within';

/** `will_ask`: the next check-in shows the system's prompt. */
export type LocationPermission =
  'granted' | 'will_ask' | 'denied' | 'denied_for_good' | 'services_off' | 'device_error';

/** The platform does not tell a denial from a lapsed one-time grant, so denials are noted here. */
const DENIED_KEY = 'crm/location-denied';
const STATUS_WAIT_MS = 5000;

async function noteAnswer(answer: PlatformPermission): Promise<void> {
  const noting =
    answer === 'granted'
      ? AsyncStorage.removeItem(DENIED_KEY)
      : AsyncStorage.setItem(DENIED_KEY, 'true');
  await noting.catch(() => undefined);
}

async function read(): Promise<LocationPermission> {
  // First, because iOS reports every app as denied while the services are off.
  if (!(await locator.servicesOn())) return 'services_off';
  const permission = await locator.permission();
  if (permission === 'blocked') return 'denied_for_good';
  if (permission === 'unasked') return 'will_ask';
  if (permission === 'not_granted') {
    return (await AsyncStorage.getItem(DENIED_KEY)) ? 'denied' : 'will_ask';
  }
  void noteAnswer(permission);
  return 'granted';
}

/** Never prompts, fails or hangs. */
export function readLocationPermission(): Promise<LocationPermission> {
  return within(STATUS_WAIT_MS, read(), 'device_error').catch(() => 'device_error');
}

/** Shows the system's prompt, and waits for as long as the user does. */
export async function askForLocation(): Promise<Exclude<LocationPermission, 'will_ask'>> {
  try {
    const answer = await locator.ask();
    await noteAnswer(answer);
    if (answer === 'granted') return answer;
    return answer === 'blocked' ? 'denied_for_good' : 'denied';
  } catch {
    return 'device_error';
  }
}
