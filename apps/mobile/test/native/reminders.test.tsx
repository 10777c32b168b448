import { randomUUID } from 'node:crypto';
import { addDays, localDay, localInstant } from '@crm/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { Http } from '@/services/api';
import { STAND_IN_URL, StandIn } from '@/services/api/standIn';
import { notifier } from '@/services/notifications';
import { serverAddress } from '@/services/serverAddress';
import { thisDevice } from '@/services/thisDevice';
import { phone } from './support/notifications';
import { renderApp } from './support/renderApp';

const DAY = addDays(localDay(new Date()), 2);
const at = (time: string) => localInstant(DAY, time);
const credentials = { email: 'manager@example.com', password: 'anything' };

let call: (method: string, url: string, data?: object) => Promise<any>;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(at('07:50')) });
  phone.reset();
  await AsyncStorage.clear();
  serverAddress.configured = STAND_IN_URL;
  thisDevice.adapter = new StandIn(thisDevice).adapter;
  const http = new Http(STAND_IN_URL, thisDevice);
  const signIn = { method: 'POST', url: '/auth/sign-in', data: credentials };
  const { accessToken } = await http.request<{ accessToken: string }>(signIn);
  const headers = { Authorization: `Bearer ${accessToken}` };
  call = (method, url, data) => http.request({ method, url, data, headers });
});

async function planVisit(time: string) {
  const shop = { name: 'Harbor Collision', type: 'collision', accountNo: randomUUID() };
  const customerId = (await call('POST', '/customers', shop)).id;
  return call('POST', '/visits', { customerId, scheduledAt: at(time), durationMin: 30 });
}

function openApp() {
  const now = Date.now();
  const app = renderApp();
  jest.setSystemTime(now);
  return app;
}

async function signIn() {
  const app = openApp();
  fireEvent.changeText(await screen.findByLabelText('Email'), credentials.email);
  fireEvent.changeText(screen.getByLabelText('Password'), credentials.password);
  fireEvent.press(screen.getByLabelText('Sign in'));
  await screen.findByText('All tasks');
  return app;
}

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const passUntil = (time: string) => pass(Date.parse(at(time)) - Date.now());
const titles = (requests: typeof phone.delivered) => requests.map(({ content }) => content.title);
const expectPending = (expected: string[]) =>
  waitFor(() => expect(titles(phone.pending()).sort()).toEqual(expected));

test('check 4: with the app closed, a visit at 10:00 is announced at 9:30, and a tap opens it', async () => {
  const visit = await planVisit('10:00');
  await call('POST', '/tasks', { title: 'Send the rotor quote', dueDate: DAY });
  const app = await signIn();
  fireEvent.press(await screen.findByLabelText('Turn on reminders'));
  await expectPending(['Task due today', 'Visit at 10:00 AM']);
  expect(phone.hasChannel(phone.pending()[0].trigger?.channelId)).toBe(Platform.OS === 'android');
  app.unmount();

  await passUntil('08:00');
  expect(titles(phone.delivered)).toEqual(['Task due today']);
  await passUntil('09:29:59');
  expect(phone.delivered).toHaveLength(1);
  await passUntil('09:30');
  expect(phone.delivered[1].content).toMatchObject({
    title: 'Visit at 10:00 AM',
    body: 'Harbor Collision',
  });

  phone.tap(phone.delivered[1]);
  const reopened = openApp();
  await waitFor(() => expect(reopened.getPathname()).toBe(`/visits/${visit.id}`));
});

test('reminders follow a moved or cancelled visit and their switch, and end at sign-out', async () => {
  phone.permission = 'granted';
  const [moved, cancelled] = [await planVisit('10:00'), await planVisit('11:00')];
  await call('POST', '/tasks', { title: 'Send the rotor quote', dueDate: DAY });
  await signIn();
  await expectPending(['Task due today', 'Visit at 10:00 AM', 'Visit at 11:00 AM']);

  await call('PATCH', `/visits/${moved.id}`, { scheduledAt: at('14:15') });
  await call('PATCH', `/visits/${cancelled.id}`, { status: 'cancelled' });
  await pass(30_000);
  await expectPending(['Task due today', 'Visit at 2:15 PM']);

  act(() => router.push('/settings'));
  fireEvent.press(await screen.findByText('Task reminders'));
  await expectPending(['Visit at 2:15 PM']);
  fireEvent.press(screen.getByLabelText('Sign out'));
  await expectPending([]);
});

test('the system’s prompt never comes unasked, and without it an assignment is a toast', async () => {
  const visit = await planVisit('10:00');
  const app = await signIn();
  await pass(60_000);
  const assignment = { title: 'Task assigned to you', body: 'Count the cores', path: '/tasks' };
  await act(() => notifier.announce(assignment));
  fireEvent.press(await screen.findByText(assignment.title));
  expect(app.getPathname()).toBe('/tasks');

  act(() => router.push(`/visits/${visit.id}`));
  fireEvent.press(await screen.findByLabelText('Check in'));
  await screen.findByLabelText('Check out');
  await pass(15_000);
  expect(phone).toMatchObject({ prompts: 0, delivered: [] });

  phone.permission = 'granted';
  await notifier.announce(assignment);
  expect(titles(phone.delivered)).toEqual([assignment.title]);
});
