import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { toneColor, type TextTone } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; tone?: TextTone; color?: string };

/** Always decoration: the text or control beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'muted',
  color,
}: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color ?? toneColor(tone)} />;
});
