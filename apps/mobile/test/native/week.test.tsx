// Today, Schedule and Customers in the whole app, on the stand-in server.
import { randomUUID } from 'node:crypto';
import { addDays, localDay, localInstant, mondayOf } from '@crm/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { STAND_IN_URL, StandIn } from '@/services/api/standIn';
import { thisDevice } from '@/services/thisDevice';
import { Session } from '@/store';
import { renderApp } from './support/renderApp';

jest.mock('@/services/serverAddress', () => ({
  serverAddress: { configured: 'http://stand-in.invalid', changeable: false },
}));

// Nothing has a size in Jest. This makes each of the strip's days 50 wide.
Object.assign(View.prototype, {
  getBoundingClientRect: () => ({ x: 0, y: 100, width: 350, height: 70 }),
});

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));
const press = async (name: string) => {
  fireEvent.press(screen.getByText(name));
  await settle();
};

test('a visit shows on each tab, and only a drop on another day moves it', async () => {
  thisDevice.adapter = new StandIn({ now: () => Date.now(), newId: randomUUID }).adapter;
  const session = new Session(thisDevice, STAND_IN_URL);
  await session.signIn({ email: 'manager@example.com', password: 'anything' });
  const { api, sync } = session.account!;
  sync.stop();
  const today = localDay(new Date());
  const shop = { name: 'Harbor Collision', type: 'collision', accountNo: '0123' };
  const { id: customerId } = await api.post<any>('/customers', shop);
  const scheduledAt = localInstant(today, '10:00');
  const { id } = await api.post<any>('/visits', { customerId, scheduledAt });
  const storedTime = async () => (await api.get<any>(`/visits/${id}`)).scheduledAt;

  renderApp();
  await settle();
  await settle();
  expect(screen.getByText('10:00 AM')).toBeOnTheScreen();

  await press('Schedule');
  expect(screen.getByText('Move to…')).toBeOnTheScreen();
  const column = today === mondayOf(today) ? 1 : 0;
  const drag = async (end: State) => {
    const overDay = { absoluteX: column * 50 + 25, absoluteY: 130 };
    act(() =>
      fireGestureHandler(getByGestureTestId(`grip-${id}`), [
        { state: State.BEGAN, absoluteX: 360, absoluteY: 300 },
        { state: State.ACTIVE, ...overDay },
        { state: end, ...overDay },
      ]),
    );
    await settle();
  };
  await drag(State.CANCELLED);
  expect(await storedTime()).toBe(scheduledAt);
  await drag(State.END);
  expect(await storedTime()).toBe(localInstant(addDays(mondayOf(today), column), '10:00'));

  await press('Customers');
  await press('Never visited');
  expect(screen.getByText('Account 0123')).toBeOnTheScreen();
  await press('Edit');
  expect(screen.getByDisplayValue('Harbor Collision')).toBeOnTheScreen();
});
