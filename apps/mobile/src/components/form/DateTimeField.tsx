import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateTimeInput } from './DateTimeInput';
import { FieldFrame } from './FieldFrame';
import type { DateTimeInputProps, FieldProps } from './types';

type Options = Pick<DateTimeInputProps, 'mode' | 'min'>;

export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...options
}: FieldProps<Values, Output> & Options): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <DateTimeInput
        {...options}
        label={label}
        value={field.value ?? ''}
        onChange={field.onChange}
        invalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}
