import type { ReactElement } from 'react';
import type { Tone } from '@/theme';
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

export const TEXT_COLORS: Record<TextTone, string> = {
  ink: 'text-ink',
  muted: 'text-muted',
  brand: 'text-brand',
  white: 'text-white',
  blue: 'text-blue-ink',
  green: 'text-green-ink',
  amber: 'text-amber-ink',
  red: 'text-red-ink',
  grey: 'text-grey-ink',
  purple: 'text-purple-ink',
};

type Props = TextRunProps & { variant?: keyof typeof VARIANTS; tone?: TextTone };

export function AppText({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...rest
}: Props): ReactElement {
  return <TextRun className={`${VARIANTS[variant]} ${TEXT_COLORS[tone]} ${className}`} {...rest} />;
}
