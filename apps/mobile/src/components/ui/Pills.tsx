import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Box, Tappable } from './elements/elements';
import { PillRow } from './PillRow';

export type Choice<Value> = { value: Value; label: string; count?: number };

type PillProps = {
  label: string;
  count?: number;
  checked: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio' | 'button';
};

/** On its own, a filter that is either on or off. */
export function Pill({
  label,
  count,
  checked,
  onPress,
  role = 'checkbox',
}: PillProps): ReactElement {
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : checked}
      onPress={onPress}
      className={`min-h-touch min-w-touch max-w-full items-center justify-center rounded-full border px-4 active:opacity-60 ${checked ? 'border-brand bg-brand' : 'border-line bg-surface'}`}
    >
      <AppText variant="label" tone={checked ? 'white' : 'grey'}>
        {count === undefined ? label : `${label} (${count})`}
      </AppText>
    </Tappable>
  );
}

type GroupProps<Value> = {
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

/** One choice of a few, all in view. */
export function ChoicePills<Value>({
  label,
  options,
  value,
  onChange,
  wrap = true,
}: GroupProps<Value> & { wrap?: boolean }): ReactElement {
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-2 ${wrap ? 'flex-wrap' : ''}`}
    >
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          role="radio"
          label={option.label}
          count={option.count}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Box>
  );
}

/** One choice in a `PillRow`; `children` are further pills at its end. */
export function FilterPills<Value>({
  children,
  ...group
}: GroupProps<Value> & { children?: ReactNode }): ReactElement {
  return (
    <PillRow>
      <ChoicePills {...group} wrap={false} />
      {children}
    </PillRow>
  );
}
