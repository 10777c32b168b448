import { screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

test('a build with no server address starts by asking for one', async () => {
  renderApp();
  expect(await screen.findByLabelText('Server address')).toBeOnTheScreen();
});
