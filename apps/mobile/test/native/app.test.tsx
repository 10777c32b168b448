import { screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

test('the app starts', async () => {
  renderApp();
  expect(await screen.findAllByText(/^(Sign in|Today)$/)).not.toHaveLength(0);
});
