import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { colors } from '@/theme';
import { PickerButton } from './PickerButton';
import type { DateTimeInputProps } from './types';

const MODES = {
  date: { stored: 'YYYY-MM-DD', shown: 'ddd, ll', icon: 'calendar-outline', display: 'inline' },
  time: { stored: 'HH:mm', shown: 'LT', icon: 'time-outline', display: 'spinner' },
} as const;

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  invalid,
  min,
}: DateTimeInputProps): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const { stored, shown, icon, display } = MODES[mode];
  const current = value ? moment(value, stored) : moment();
  const picker = {
    mode,
    value: current.toDate(),
    minimumDate: min ? moment(min).toDate() : undefined,
    onValueChange: (_: unknown, picked: Date) => onChange(moment(picked).format(stored)),
  };

  const open = (): void => {
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // iOS reports only changes, so the value that it opens on could otherwise not be chosen.
    if (!value) onChange(current.format(stored));
    setUnfolded(!unfolded);
  };

  return (
    <>
      <PickerButton
        label={label}
        chosen={value ? current.format(shown) : undefined}
        icon={icon}
        invalid={invalid}
        onPress={open}
      />
      {unfolded && (
        <DateTimePicker
          {...picker}
          display={display}
          themeVariant="light"
          accentColor={colors.brand}
        />
      )}
    </>
  );
}
