import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FieldFrame } from './FieldFrame';
import { TextBox, type TextBoxOptions } from './TextBox';
import type { FieldProps } from './types';

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...options
}: FieldProps<Values, Output> & TextBoxOptions): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <TextBox
        {...options}
        ref={ref}
        label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}
