import type { ReactElement } from 'react';
import { colors, tones } from '@/theme';
import { AppText } from './AppText';
import { Box } from './elements/elements';

const FILLS = [colors.brand, tones.amber.ink, tones.green.ink, tones.purple.ink];

function initials(name: string): string {
  const words = name.split(/\s+/).filter((word) => word !== '' && word !== '&' && word !== '-');
  return words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

function fillFor(name: string): string | undefined {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return FILLS[sum % FILLS.length];
}

type Props = { name: string; size?: number };

export function Avatar({ name, size = 44 }: Props): ReactElement {
  return (
    <Box
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: fillFor(name) }}
    >
      <AppText
        variant="heading"
        tone="white"
        allowFontScaling={false}
        style={{ fontSize: Math.round(size / 2.7) }}
      >
        {initials(name)}
      </AppText>
    </Box>
  );
}
