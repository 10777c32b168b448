import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { colors, radius, sizes, tones, typeScale } from '@/theme';
import type { IconName } from './Icon';
import { PressedButton } from './PressedButton';

const VARIANTS = {
  primary: { mode: 'contained', buttonColor: colors.brand, textColor: colors.white },
  secondary: { mode: 'outlined', buttonColor: colors.surface, textColor: colors.brand },
  danger: { mode: 'contained', buttonColor: tones.red.tint, textColor: tones.red.ink },
  text: { mode: 'text', textColor: colors.brand },
} as const;

const LARGE_HEIGHT = 56;
/** What an outline adds, above and below together. */
const OUTLINE = 2;

const spinner = ({ color }: { color: string }): ReactElement => (
  <ActivityIndicator aria-hidden color={color} />
);

/** What a section, notice or empty list offers to do. */
export type Action = { label: string; onPress: () => void };

type Props = Action & {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  large?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** The spoken name, where several buttons share one label. */
  spokenLabel?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  large = false,
  loading = false,
  disabled,
  spokenLabel,
}: Props): ReactElement {
  // Paper's button is slow to draw, and a new handler is no reason to.
  const press = useLatestCallback(onPress);
  const height = (large ? LARGE_HEIGHT : sizes.control) - (variant === 'secondary' ? OUTLINE : 0);
  return (
    <PressedButton
      {...VARIANTS[variant]}
      icon={loading ? spinner : icon}
      disabled={disabled}
      onPress={loading ? undefined : press}
      accessibilityLabel={spokenLabel ?? label}
      style={{ borderRadius: radius.control, borderColor: colors.line }}
      contentStyle={{ minHeight: height }}
      labelStyle={[large && typeScale.heading, !icon && !loading && { marginHorizontal: 12 }]}
    >
      {label}
    </PressedButton>
  );
}
