import { localDay } from '@crm/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { AppProviders } from '@/components/layout';
import { CustomerCampaigns } from '@/features/campaigns';
import { STAND_IN_URL, withStandIn } from '@/services/api/standIn';
import { thisDevice } from '@/services/thisDevice';
import { AccountProvider, Session } from '@/store';

const systemSheet = jest.spyOn(Share, 'share');
let session: Session;

/** Opens the contact sheet on a shop with one contact, and returns a reader of the server's sends. */
async function openShare() {
  await session.signIn({ email: 'manager@example.com', password: 'anything' });
  const account = session.account!;
  const { api, sync } = account;
  const shop = { name: 'Summit Garage', type: 'mechanical', accountNo: '1001' };
  const customer = await api.post<any>('/customers', shop);
  await api.post('/contacts', { customerId: customer.id, name: 'Vic Novak', phone: '555-0177' });
  const dates = { startDate: localDay(new Date()), endDate: '2099-01-01' };
  await api.post('/campaigns', { title: 'Brake month', body: '15% off pads', ...dates });
  await sync.records();

  render(
    <AppProviders>
      <AccountProvider account={account}>
        <CustomerCampaigns customer={customer} />
      </AccountProvider>
    </AppProviders>,
  );
  fireEvent.press(await screen.findByLabelText('Share Brake month'));
  return async () => {
    await act(() => sync.records());
    return api.list('/campaign-sends');
  };
}

const pressShare = () =>
  act(async () => fireEvent.press(screen.getByLabelText('Share with Vic Novak')));

beforeEach(async () => {
  jest.useFakeTimers();
  systemSheet.mockReset();
  await AsyncStorage.clear();
  session = new Session(withStandIn(thisDevice), STAND_IN_URL);
});

afterEach(() => act(() => session.signOut()));

test('a dismissed sheet logs nothing, and a share logs one send', async () => {
  const sends = await openShare();

  systemSheet.mockResolvedValueOnce({ action: Share.dismissedAction });
  await pressShare();
  expect(systemSheet.mock.calls[0][0].message).toMatch(/^Hi Vic Novak,\n\nBrake month\n15% off/);
  expect(await sends()).toEqual([]);

  systemSheet.mockResolvedValueOnce({ action: Share.sharedAction });
  await pressShare();
  expect(await screen.findByText(/^Shared with Vic Novak ·/)).toBeTruthy();
  expect(await sends()).toHaveLength(1);
  expect(screen.queryByText('Share campaign')).toBeNull();
});

test('a sheet that cannot open says why, and logs nothing', async () => {
  const sends = await openShare();
  systemSheet.mockRejectedValueOnce(new Error('No app can share this'));
  await pressShare();
  expect(screen.getByText('No app can share this')).toBeTruthy();
  expect(await sends()).toEqual([]);
});
