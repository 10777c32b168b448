import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, type TextTone } from './AppText';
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

export const IconLine = memo(function IconLine({
  icon,
  text,
  onPress,
  tone = onPress ? 'brand' : 'muted',
  numberOfLines,
  spokenLabel,
}: Props): ReactElement {
  const line = (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon name={icon} size={16} tone={tone} />
      </View>
      <AppText
        variant={onPress ? 'label' : 'detail'}
        tone={tone}
        numberOfLines={numberOfLines}
        className="shrink"
      >
        {text}
      </AppText>
    </View>
  );
  if (!onPress) return line;
  return (
    <Pressable
      role="link"
      aria-label={spokenLabel}
      onPress={() => onPress()}
      className="min-h-touch justify-center active:opacity-50"
    >
      {line}
    </Pressable>
  );
});
