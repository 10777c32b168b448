import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { TEXT_COLORS, type TextTone } from './AppText';
import { TextRun } from './elements/elements';

export type IconName = keyof typeof Ionicons.glyphMap;

const FONT = Ionicons.getFontFamily();

type Props = { name: IconName; size?: number; tone?: TextTone; color?: string; className?: string };

/** Always decoration: the text or control beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  tone = 'muted',
  color,
  className = '',
}: Props): ReactElement {
  return (
    <TextRun
      aria-hidden
      allowFontScaling={false}
      className={`web:select-none web:leading-[normal] ${TEXT_COLORS[tone]} ${className}`}
      style={{ fontFamily: FONT, fontSize: size, ...(color && { color }) }}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </TextRun>
  );
}
