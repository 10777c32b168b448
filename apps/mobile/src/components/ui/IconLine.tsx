import type { ReactElement } from 'react';
import { AppText, type TextTone } from './AppText';
import { Box, Tappable } from './elements/elements';
import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  text: string;
  tone?: TextTone;
  numberOfLines?: number;
  /** Turns the line into a link, tall enough for a thumb. */
  onPress?: () => void;
  spokenLabel?: string;
};

export function IconLine({
  icon,
  text,
  onPress,
  tone = onPress ? 'brand' : 'muted',
  numberOfLines,
  spokenLabel,
}: Props): ReactElement {
  const line = (
    <Box className="flex-row gap-2">
      <Icon name={icon} size={16} tone={tone} className="pt-0.5" />
      <AppText
        variant={onPress ? 'label' : 'detail'}
        tone={tone}
        numberOfLines={numberOfLines}
        className={numberOfLines === 1 ? 'flex-1' : 'shrink'}
      >
        {text}
      </AppText>
    </Box>
  );
  if (!onPress) return line;
  return (
    <Tappable
      role="link"
      aria-label={spokenLabel}
      onPress={onPress}
      className="min-h-touch justify-center active:opacity-50"
    >
      {line}
    </Tappable>
  );
}
