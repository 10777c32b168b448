import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppProviders } from '@/components/layout';
import { AppText, Button, LongList } from '@/components/ui';

const inApp = { wrapper: AppProviders };

test('a button ignores presses while it is loading', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} loading />, inApp);
  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));
  expect(onPress).not.toHaveBeenCalled();

  screen.rerender(<Button label="Save" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a long list draws only the rows in view', async () => {
  const shops = Array.from({ length: 500 }, (_, index) => `Shop ${index}`);
  render(
    <LongList items={shops} keyOf={String} renderItem={(shop) => <AppText>{shop}</AppText>} />,
    inApp,
  );
  expect(await screen.findByText('Shop 0')).toBeOnTheScreen();
  expect(screen.queryByText('Shop 499')).toBeNull();
});
