import type { ReactElement } from 'react';
import { colors, fontFamily, radius, sizes, tones, typeScale } from '@/theme';
import type { DateTimeInputProps } from './types';

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  invalid,
  min,
}: DateTimeInputProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      min={min}
      // Without a maximum, browsers take years of six digits.
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: sizes.control,
        padding: '0 16px',
        border: `1px solid ${invalid ? tones.red.ink : colors.outline}`,
        borderRadius: radius.control,
        outlineColor: colors.brand,
        background: colors.surface,
        color: colors.ink,
        fontFamily: fontFamily('regular'),
        fontSize: typeScale.body.fontSize,
      }}
    />
  );
}
