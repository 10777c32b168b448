import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChoicePills, type Choice } from '../ui';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './types';

type Options = { options: readonly Choice<string | number>[] };

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Values, Output> & Options): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChoicePills label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
