import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { DateTimeField, NumberField, PickerField } from '@/components/form';
import { AppProviders, Page } from '@/components/layout';
import { Button, confirm } from '@/components/ui';
import { showToast } from '@/services/toast';

const shops = Array.from({ length: 5000 }, (_, index) => ({
  value: `shop-${index}`,
  label: index === 4321 ? 'Peña Collision' : `Shop ${index}`,
}));

function Form({ onSave }) {
  const { control, getValues, setValue } = useForm({
    defaultValues: { amount: null, shop: null, day: '2027-03-14' },
  });
  return (
    <Page title="Form" footer={<Button label="Save" onPress={() => onSave(getValues())} />}>
      <NumberField control={control} name="amount" label="Amount" kind="signed" />
      <PickerField control={control} name="shop" label="Shop" options={shops} noneLabel="None" />
      <DateTimeField control={control} name="day" label="Day" mode="date" />
      <Button label="Fill in" onPress={() => setValue('amount', 7.25)} />
    </Page>
  );
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function openForm() {
  const onSave = jest.fn();
  render(
    <AppProviders>
      <Form onSave={onSave} />
    </AppProviders>,
  );
  await screen.findByText('Form');
  return () => {
    press('Save');
    return onSave.mock.lastCall[0];
  };
}

test('a number field keeps the typed text and never guesses at an unclear number', async () => {
  const save = await openForm();
  const cases = [
    ['-87,63', -87.63],
    ['0,125', 0.125],
    ['12.', 12],
    ['0', 0],
    [' ', null],
    ['-', NaN],
    ['1,500', NaN],
    ['1e3', NaN],
  ];
  for (const [typed, amount] of cases) {
    fireEvent.changeText(screen.getByLabelText('Amount'), typed);
    expect(screen.getByLabelText('Amount')).toHaveProp('value', typed);
    expect(save().amount).toBe(amount);
  }
  press('Fill in');
  expect(screen.getByLabelText('Amount')).toHaveProp('value', '7.25');
});

test('a picker finds one of 5,000 options without its accents, and can be cleared', async () => {
  const save = await openForm();
  press('Shop: None');
  fireEvent.changeText(screen.getByLabelText('Search'), 'PENA');
  fireEvent.press(await screen.findByRole('radio', { name: 'Peña Collision' }));
  expect(save().shop).toBe('shop-4321');

  press('Shop: Peña Collision');
  fireEvent.press(await screen.findByRole('radio', { name: 'None' }));
  expect(save().shop).toBeNull();
});

test("a date field stores the local day chosen in the system's picker", async () => {
  const save = await openForm();
  press(/^Day: Sun, Mar 14, 2027/);
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  await act(async () => picker.onValueChange({}, new Date(2027, 2, 15, 23, 30)));
  expect(save().day).toBe('2027-03-15');
});

test('a question resolves to its answer, and a newer one declines the one before it', async () => {
  await openForm();
  const answers = [];
  const ask = (title) => act(() => void answers.push(confirm({ title, confirmLabel: 'Delete' })));
  ask('First?');
  ask('Second?');
  press('Delete');
  ask('Third?');
  press('Cancel');
  expect(await Promise.all(answers)).toEqual([false, true, false]);
  expect(screen.queryByText('Third?')).toBeNull();
});

test('a toast leaves the screen when it is tapped', async () => {
  await openForm();
  act(() => showToast('You are 2 km from the shop', 'warning'));
  fireEvent.press(screen.getByText('You are 2 km from the shop'));
  expect(screen.queryByTestId('toast')).toBeNull();
});
