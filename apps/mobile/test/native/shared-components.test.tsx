import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useSyncExternalStore } from 'react';
import { AppProviders } from '@/components/layout';
import { AppText, Button, HeldText, LongList, SearchedList } from '@/components/ui';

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

test('a searched list shows its first results at once, and the rest when typing pauses', async () => {
  const shops = Array.from({ length: 500 }, (_, index) => `Shop ${index}`);
  const search = new HeldText('');
  function Shops() {
    const ending = useSyncExternalStore(search.subscribe, search.get);
    return (
      <SearchedList
        search={search}
        rowsInView={2}
        items={shops.filter((shop) => shop.endsWith(ending))}
        keyOf={String}
        renderItem={(shop) => <AppText>{shop}</AppText>}
      />
    );
  }
  const listed = () => screen.getAllByText(/Shop/).map((row) => row.props.children);
  render(<Shops />, inApp);
  await screen.findByText('Shop 2');

  act(() => search.set('7'));
  expect(listed()).toEqual(['Shop 7', 'Shop 17']);
  await screen.findByText('Shop 27', {}, { timeout: 10_000 });
  expect(listed().filter((shop) => !shop.endsWith('7'))).toEqual([]);
});
