import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** What every field takes. `Output` is what the form's schema makes of its `Values`. */
export type FieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
};

export type DateTimeInputProps = {
  mode: 'date' | 'time';
  label: string;
  /** "YYYY-MM-DD" or "HH:mm"; empty until chosen. */
  value: string;
  onChange: (value: string) => void;
  invalid?: boolean;
  /** The earliest day on offer, as "YYYY-MM-DD". */
  min?: string;
};
