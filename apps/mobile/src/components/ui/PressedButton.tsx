import type { ReactElement } from 'react';
import { Button as PaperButton, type ButtonProps } from 'react-native-paper';
import { oncePerTap } from './elements/elements';

export type PressedButtonProps = Omit<ButtonProps, 'onPress'> & { onPress?: () => void };

export function PressedButton({ onPress, ...button }: PressedButtonProps): ReactElement {
  return <PaperButton {...button} onPress={onPress && oncePerTap(onPress)} />;
}
