import type { ReactElement } from 'react';
import { tones, type Tone } from '@/theme';
import { Box } from './elements/elements';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: number; solid?: boolean };

export function IconDisc({ icon, tone = 'blue', size = 40, solid = false }: Props): ReactElement {
  const backgroundColor = solid ? tones[tone].solid : tones[tone].tint;
  return (
    <Box
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Icon name={icon} size={size / 2} tone={solid ? 'white' : tone} />
    </Box>
  );
}
