import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { OptionSheet, type Option } from '../ui';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';
import type { FieldProps } from './types';

type Options = {
  options: readonly Option[];
  /** Sorts the options, once the sheet opens: there may be thousands. */
  order?: (a: Option, b: Option) => number;
  noneLabel?: string;
  placeholder?: string;
  disabled?: boolean;
};

export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  order,
  noneLabel,
  placeholder,
  disabled,
}: FieldProps<Values, Output> & Options): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const chosen = field.value
    ? options.find((option) => option.value === field.value)?.label
    : noneLabel;
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        chosen={chosen}
        placeholder={placeholder}
        invalid={fieldState.invalid}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={label}
          options={order ? [...options].sort(order) : options}
          value={field.value}
          noneLabel={noneLabel}
          onPick={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
