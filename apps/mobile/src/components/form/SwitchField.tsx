import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '../ui';
import type { FieldProps } from './types';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <SwitchRow label={label} hint={hint} value={Boolean(field.value)} onChange={field.onChange} />
  );
}
