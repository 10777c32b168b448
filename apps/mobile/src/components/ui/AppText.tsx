import type { ReactElement } from 'react';
import { colors, tones, type Tone } from '@/theme';
import { TextRun } from './elements/elements';
import type { TextRunProps } from './elements/types';

const VARIANTS = {
  title: 'font-bold text-title',
  heading: 'font-bold text-heading',
  strong: 'font-medium text-body',
  body: 'font-regular text-body',
  label: 'font-medium text-label',
  detail: 'font-regular text-label',
  caption: 'font-medium text-caption',
} as const;

export type TextTone = Tone | 'ink' | 'muted' | 'brand' | 'white';

export function toneColor(tone: TextTone): string {
  return tone in tones ? tones[tone as Tone].ink : colors[tone as Exclude<TextTone, Tone>];
}

type Props = TextRunProps & { variant?: keyof typeof VARIANTS; tone?: TextTone };

export function AppText({
  variant = 'body',
  tone = 'ink',
  className = '',
  style,
  ...rest
}: Props): ReactElement {
  return (
    <TextRun
      className={`${VARIANTS[variant]} ${className}`}
      style={{ color: toneColor(tone), ...style }}
      {...rest}
    />
  );
}
