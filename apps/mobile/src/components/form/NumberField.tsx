import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FieldFrame } from './FieldFrame';
import { parseTypedNumber } from './parseTypedNumber';
import { TextBox } from './TextBox';
import type { FieldProps } from './types';

const NOT_A_NUMBER = 'Enter a number without thousands separators, such as 1500 or 41.5';

type Options = { kind?: 'whole' | 'decimal' | 'signed'; placeholder?: string };

export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  kind = 'decimal',
  placeholder,
}: FieldProps<Values, Output> & Options): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [typed, setTyped] = useState('');
  // What was typed ("-", "1.") stays on show until the form's value is changed from elsewhere.
  const text = Object.is(parseTypedNumber(typed), value ?? null) ? typed : String(value ?? '');
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error && Number.isNaN(value) ? NOT_A_NUMBER : error?.message}
    >
      <TextBox
        ref={ref}
        kind={kind}
        label={label}
        placeholder={placeholder}
        value={text}
        onChangeText={(next) => {
          setTyped(next);
          onChange(parseTypedNumber(next));
        }}
        onBlur={onBlur}
        invalid={Boolean(error)}
      />
    </FieldFrame>
  );
}
