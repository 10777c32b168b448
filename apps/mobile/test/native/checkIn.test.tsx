// The whole app on the stand-in server, with the phone's location faked.
import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { router } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState, Keyboard, Linking, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { HeldText } from '@/components/ui';
import { STAND_IN_URL, StandIn } from '@/services/api/standIn';
import { thisDevice } from '@/services/thisDevice';
import { Session } from '@/store';
import { renderApp } from './support/renderApp';

jest.mock('@/services/serverAddress', () => ({
  serverAddress: { configured: 'http://stand-in.invalid', changeable: false },
}));
// Reminders draw nothing here: they would need the phone's notifications faked too.
jest.mock('@/features/reminders', () => new Proxy({}, { get: () => () => null }));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const phone = jest.mocked(Location) as unknown as Record<keyof typeof Location, jest.Mock>;
const prompt = phone.requestForegroundPermissionsAsync;
const gps = phone.getCurrentPositionAsync;

const GRANTED = { status: 'granted', canAskAgain: true };
const UNASKED = { status: 'undetermined', canAskAgain: true };
const BLOCKED = { status: 'denied', canAskAgain: false };
/** Android's answer after one denial, and also after a one-time grant has lapsed. */
const NOT_GRANTED = { status: 'denied', canAskAgain: true };

const never = () => new Promise(() => {});
const after = (ms: number, value: () => unknown) => () =>
  new Promise((resolve) => setTimeout(() => resolve(value()), ms));
const position = (metres: number, { accuracy = 10, ageMs = 0, mocked = false } = {}) => ({
  coords: { latitude: metres / 111_195, longitude: 0, accuracy },
  timestamp: Date.now() - ageMs,
  mocked,
});

const permissionIs = (state: object) =>
  phone.getForegroundPermissionsAsync.mockResolvedValue(state);
const userAnswers = (state: object) =>
  prompt.mockImplementation(async () => (permissionIs(state), state));
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (name: string | RegExp, role = 'button') =>
  fireEvent.press(screen.getByRole(role, { name }));
const sees = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen();

/** The queries also find an editor that is prepared out of sight. `toJSON` leaves that out. */
function editorShows(nodes: any[] = [screen.toJSON()].flat()): boolean {
  return nodes.some(
    (node) => node.props?.['aria-label'] === 'Notes' || editorShows(node.children ?? []),
  );
}

/** Opens the first of two planned visits to shops at 0°, 0°. */
async function openVisit() {
  thisDevice.adapter = new StandIn({ now: () => Date.now(), newId: randomUUID }).adapter;
  const session = new Session(thisDevice, STAND_IN_URL);
  await session.signIn({ email: 'rep@example.com', password: 'anything' });
  const { api, sync } = session.account!;
  sync.stop();
  const ids: string[] = [];
  for (const name of ['Harbor Collision', 'Canal Motors']) {
    const shop = { name, type: 'collision', accountNo: name, lat: 0, lng: 0 };
    const ways = { address: '4th & Canal #2', phone: '(312) 555-0142 ext. 7' };
    const { id: customerId } = await api.post<any>('/customers', { ...shop, ...ways });
    ids.push((await api.post<any>('/visits', { customerId, scheduledAt: new Date() })).id);
  }
  renderApp(`/visits/${ids[0]}`);
  await screen.findByRole('button', { name: 'Check in' });
  await wait(100);
  const stored = async (index = 0) => (await wait(10), api.get<any>(`/visits/${ids[index]}`));
  return { stored };
}

async function checkIn(waitMs = 100) {
  press('Check in');
  await wait(waitMs);
}

async function goToNextStop() {
  press('Productive', 'radio');
  press('Check out');
  await wait(100);
  press('Next: Canal Motors');
  await wait(100);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 1, 10) });
  jest.clearAllTimers();
  await AsyncStorage.clear();
  for (const call of Object.values(phone)) call.mockReset?.();
  phone.hasServicesEnabledAsync.mockResolvedValue(true);
  phone.getLastKnownPositionAsync.mockResolvedValue(null);
  permissionIs(GRANTED);
  gps.mockImplementation(async () => position(40));
});

describe('permission', () => {
  test('is asked for at the first check-in, not before, and the editor does not wait for it', async () => {
    permissionIs(UNASKED);
    prompt.mockImplementation(after(5000, () => (permissionIs(GRANTED), GRANTED)));
    gps.mockImplementation(after(9000, () => position(40)));
    const { stored } = await openVisit();
    expect(prompt).not.toHaveBeenCalled();
    expect(gps).not.toHaveBeenCalled();

    press('Check in');
    expect(editorShows()).toBe(true);
    await wait(13_000);
    sees('Finding your location…');
    await wait(2000);
    sees('At the shop');
    expect(await stored()).toMatchObject({ checkInDistanceM: 40, checkInAccuracyM: 10 });
    expect(gps).toHaveBeenCalledWith(expect.objectContaining({ mayShowUserSettingsDialog: false }));

    await goToNextStop();
    await checkIn();
    expect(prompt).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['denied', NOT_GRANTED, /was declined/],
    ['denied_for_good', BLOCKED, /is blocked for this app/],
  ])('%s: the visit starts, settings are a tap away, and no prompt follows', async (...row) => {
    const [checkInNoFixReason, answer, words] = row;
    permissionIs(UNASKED);
    userAnswers(answer);
    const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
    const { stored } = await openVisit();
    await checkIn();
    sees('location unavailable');
    sees(words);
    press('Open settings');
    await wait(10);
    expect(openSettings).toHaveBeenCalledTimes(1);

    await goToNextStop();
    await checkIn();
    expect(await stored(1)).toMatchObject({ status: 'in_progress', checkInNoFixReason });
    expect(prompt).toHaveBeenCalledTimes(1);
    expect(gps).not.toHaveBeenCalled();
  });

  test('is asked for again once a one-time grant has lapsed', async () => {
    permissionIs(UNASKED);
    userAnswers(GRANTED);
    const { stored } = await openVisit();
    await checkIn();
    await goToNextStop();
    permissionIs(Platform.OS === 'ios' ? UNASKED : NOT_GRANTED);
    await checkIn();
    expect(prompt).toHaveBeenCalledTimes(2);
    expect(await stored(1)).toMatchObject({ checkInDistanceM: 40 });
  });

  test.each([
    [30_000, { checkInDistanceM: 40, checkInNoFixReason: null }],
    [300_000, { checkInLat: null, checkInNoFixReason: 'prompt_unanswered' }],
  ])('answered after %d ms leaves %j', async (ms, result) => {
    permissionIs(UNASKED);
    prompt.mockImplementation(after(ms, () => GRANTED));
    const { stored } = await openVisit();
    await checkIn(20_000);
    sees('location unavailable');
    sees('The request for permission was not answered.');
    await wait(ms);
    expect(await stored()).toMatchObject(result);
  });
});

describe('with no usable fix, the visit says why', () => {
  const stale = () => position(40, { ageMs: 61_000 });

  test.each([
    ['the fix is late', () => gps.mockImplementation(after(15_000, () => position(40)))],
    ['the call never answers', () => gps.mockImplementation(never)],
    [
      'every fix is over a minute old',
      () => {
        gps.mockImplementation(async () => stale());
        phone.getLastKnownPositionAsync.mockImplementation(async () => stale());
      },
    ],
    [
      'the phone slept until the fix came',
      () =>
        gps.mockImplementation(
          after(500, () => (jest.setSystemTime(Date.now() + 120_000), position(40))),
        ),
    ],
  ])('%s', async (_, arrange) => {
    arrange();
    const { stored } = await openVisit();
    await checkIn(11_000);
    sees('location unavailable');
    sees(/found no position in time/);
    await wait(20_000);
    expect(await stored()).toMatchObject({
      checkInLat: null,
      checkInNoFixReason: 'no_fix_in_time',
    });
  });

  test.each([
    ['the call fails', () => gps.mockRejectedValue(new Error('Location is unavailable'))],
    [
      'the permission call hangs',
      () => phone.getForegroundPermissionsAsync.mockImplementation(never),
    ],
  ])('%s', async (_, arrange) => {
    arrange();
    const { stored } = await openVisit();
    await checkIn(11_000);
    sees('The device could not tell where it was.');
    expect(await stored()).toMatchObject({ checkInNoFixReason: 'device_error' });
  });

  test('location services are off', async () => {
    phone.hasServicesEnabledAsync.mockResolvedValue(false);
    const opener = Platform.OS === 'android' ? 'sendIntent' : 'openSettings';
    const open = jest.spyOn(Linking, opener).mockClear().mockResolvedValue();
    const { stored } = await openVisit();
    await checkIn();
    sees('location unavailable');
    sees(/services were turned off/);
    press('Open settings');
    expect(await stored()).toMatchObject({ checkInNoFixReason: 'services_off' });
    expect(open).toHaveBeenCalledTimes(1);
    expect(prompt).not.toHaveBeenCalled();
  });
});

describe('the fix', () => {
  test('is never the previous shop’s, however recent', async () => {
    const lastShop = position(40);
    gps.mockResolvedValue(lastShop);
    phone.getLastKnownPositionAsync.mockResolvedValue(lastShop);
    const { stored } = await openVisit();
    await checkIn();
    await goToNextStop();
    await checkIn(3000);
    sees('Finding your location…');
    gps.mockImplementation(async () => position(300));
    await wait(2000);
    expect(await stored(0)).toMatchObject({ checkInDistanceM: 40 });
    expect(await stored(1)).toMatchObject({ checkInDistanceM: 300 });
  });

  test('that comes after the next check-in is not given to the last one', async () => {
    gps.mockImplementation(after(5000, () => position(300)));
    const { stored } = await openVisit();
    await checkIn();
    await goToNextStop();
    await checkIn(11_000);
    expect(await stored(0)).toMatchObject({
      checkInLat: null,
      checkInNoFixReason: 'no_fix_in_time',
    });
    expect(await stored(1)).toMatchObject({ checkInDistanceM: 300 });
  });

  test('indoors comes from Wi-Fi, or else from the walk across the parking lot', async () => {
    gps.mockImplementation(async ({ accuracy }) =>
      accuracy === Location.Accuracy.High ? never() : position(70, { accuracy: 65 }),
    );
    const { stored } = await openVisit();
    await checkIn();
    expect(await stored(0)).toMatchObject({ checkInDistanceM: 70 });

    await goToNextStop();
    await wait(120_000);
    gps.mockImplementation(never);
    phone.getLastKnownPositionAsync.mockResolvedValue(position(25, { ageMs: 30_000 }));
    await checkIn(11_000);
    expect(await stored(1)).toMatchObject({ checkInDistanceM: 25 });
  });

  test('at 501 m warns in a toast and on the visit, and a mock location is marked', async () => {
    gps.mockImplementation(async () => position(501, { accuracy: 0, mocked: true }));
    const { stored } = await openVisit();
    await checkIn();
    sees(/^501 m from the shop\. Checked in more than 500 m away/);
    sees('501 m from the shop');
    sees('Mock location');
    expect(await stored()).toMatchObject({ checkInDistanceM: 501, checkInMocked: true });
  });
});

test('the keyboard gets the buttons’ room, and they return with the outcome still chosen', async () => {
  const keyboard = new HeldText('down');
  jest.mocked(useKeyboardState).mockImplementation(function useFaked(select: any) {
    return select({ isVisible: useSyncExternalStore(keyboard.subscribe, keyboard.get) === 'up' });
  });
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => keyboard.set('down'));
  const { stored } = await openVisit();
  await checkIn();
  press('No contact', 'radio');

  act(() => keyboard.set('up'));
  fireEvent(screen.getByLabelText('Notes'), 'focus');
  // Dictation rewrites what it has heard so far.
  for (const heard of ['knee', 'needs for', 'Needs four rotors 👍']) {
    fireEvent.changeText(screen.getByLabelText('Notes'), heard);
  }
  await wait(2000);
  expect(screen.queryByRole('button', { name: 'Check out' })).toBeNull();
  press('Done typing');
  expect(dismiss).toHaveBeenCalled();

  fireEvent.changeText(screen.getByLabelText('Notes'), 'Needs four rotors 👍 today');
  await wait(2000);
  press('Check out');
  expect(await stored()).toMatchObject({
    outcome: 'no_contact',
    notes: 'Needs four rotors 👍 today',
  });
});

describe('typed notes reach the phone’s storage', () => {
  async function type() {
    await openVisit();
    await checkIn();
    press('Productive', 'radio');
    fireEvent.changeText(screen.getByLabelText('Notes'), 'Four rotors');
    await wait(0);
    expect(await onDisk()).not.toContain('Four rotors');
  }
  const onDisk = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  const background = () =>
    act(() => {
      for (const [, tell] of jest.mocked(AppState.addEventListener).mock.calls) tell('background');
    });

  test.each([
    ['blur', () => fireEvent(screen.getByLabelText('Notes'), 'blur')],
    ['leaving the screen', () => act(() => router.replace('/sync'))],
    ['backgrounding', background],
    ['check-out', () => press('Check out')],
  ])('at once on %s', async (_, leave) => {
    jest.mocked(AppState.addEventListener).mockClear();
    await type();
    await leave();
    await wait(0);
    expect(await onDisk()).toContain('Four rotors');
  });

  test('within 300 ms otherwise', async () => {
    await type();
    await wait(299);
    expect(await onDisk()).toContain('Four rotors');
  });
});

test('a double tap on the next stop does not check in there', async () => {
  const { stored } = await openVisit();
  const tapAt = async (timestamp: number, name: string) => {
    const nativeEvent = { pageX: 200, pageY: 800, timestamp };
    fireEvent.press(screen.getByRole('button', { name }), { nativeEvent });
    await wait(100);
  };
  await checkIn();
  press('Productive', 'radio');
  await tapAt(1000, 'Check out');
  await tapAt(2000, 'Next: Canal Motors');
  await tapAt(2200, 'Check in');
  expect(await stored(1)).toMatchObject({ status: 'planned' });
  await tapAt(3000, 'Check in');
  expect(await stored(1)).toMatchObject({ status: 'in_progress' });
});

test('the shop’s number is dialled, and its address opens in the phone’s own maps app', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
  await openVisit();
  press(/^Call Harbor Collision/, 'link');
  press(/open in maps$/, 'link');
  const maps = Platform.OS === 'ios' ? 'maps:' : 'geo:0,0';
  expect(open.mock.calls).toEqual([['tel:3125550142,7'], [`${maps}?q=4th%20%26%20Canal%20%232`]]);
});

test('“Check in now” opens the editor at once, and Back returns to the customer', async () => {
  await openVisit();
  fireEvent.press(screen.getByText('View customer'));
  await wait(100);
  expect(editorShows()).toBe(false);

  press('Check in now');
  expect(editorShows()).toBe(true);
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Wants four rotors.');
  await wait(1000);
  sees(/Checked in 40 m away/);

  act(() => router.back());
  await wait(1000);
  expect(editorShows()).toBe(false);
  sees('Wants four rotors.');
  press('Back to the visit');
  await wait(100);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Wants four rotors.');
});
