import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: number; solid?: boolean };

export const IconDisc = memo(function IconDisc({
  icon,
  tone = 'blue',
  size = 40,
  solid = false,
}: Props): ReactElement {
  const backgroundColor = solid ? tones[tone].solid : tones[tone].tint;
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Icon name={icon} size={size / 2} tone={solid ? 'white' : tone} />
    </View>
  );
});
