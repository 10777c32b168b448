import { fireEvent, screen } from '@testing-library/react-native';
import { StandIn } from '@/services/api/standIn';
import { thisDevice } from '@/services/thisDevice';
import { renderApp } from './support/renderApp';

test('a phone asks for its server, lets it be changed, and signs in there', async () => {
  const { adapter } = new StandIn(thisDevice);
  const serversCalled = new Set<string | undefined>();
  thisDevice.adapter = (request) => {
    serversCalled.add(request.baseURL);
    return adapter(request);
  };
  async function enterServer(address: string) {
    fireEvent.changeText(await screen.findByLabelText('Server address'), address);
    fireEvent.press(screen.getByText('Use this server'));
  }
  renderApp();

  await enterServer('not an address');
  await screen.findByText('Enter an address such as https://crm.example.com');
  await enterServer('old.example.com');
  await screen.findByText('https://old.example.com');
  fireEvent.press(screen.getByText('Change server'));
  await enterServer(' CRM.example.com/api/ ');
  await screen.findByText('https://crm.example.com');

  fireEvent.changeText(screen.getByLabelText('Email'), 'manager@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'anything');
  fireEvent.press(screen.getByText('Sign in'));
  await screen.findByText('No visits today');
  expect([...serversCalled]).toEqual(['https://crm.example.com/api']);
});
