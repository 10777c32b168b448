import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { colors, tones } from '@/theme';
import { AppText } from './AppText';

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

export const Avatar = memo(function Avatar({ name, size = 44 }: Props): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: fillFor(name) }}
    >
      <AppText
        variant="heading"
        tone="white"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initials(name)}
      </AppText>
    </View>
  );
});
