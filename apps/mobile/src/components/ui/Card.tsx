import type { ReactElement, ReactNode } from 'react';
import { shadows } from '@/theme';
import { Box, Tappable } from './elements/elements';

type Props = {
  children: ReactNode;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  /** The button's spoken name, where the card's own text would not do. */
  label?: string;
  /** Makes that button a checkbox. */
  checked?: boolean;
  /** Replaces the default `gap-2 p-4`. */
  className?: string;
  testID?: string;
};

export function Card({
  children,
  onPress,
  label,
  checked,
  className = 'gap-2 p-4',
  testID,
}: Props): ReactElement {
  const look = `rounded-card bg-surface ${className}`;
  if (!onPress) {
    return (
      <Box testID={testID} className={look} style={shadows.card}>
        {children}
      </Box>
    );
  }
  return (
    <Tappable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={label}
      testID={testID}
      onPress={onPress}
      className={`${look} active:opacity-60`}
      style={shadows.card}
    >
      {children}
    </Tappable>
  );
}
