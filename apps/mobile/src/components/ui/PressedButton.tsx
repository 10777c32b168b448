import type { ReactElement } from 'react';
import { Button as PaperButton, type ButtonProps } from 'react-native-paper';
import { oncePerTap } from './elements/elements';

export type PressedButtonProps = Omit<ButtonProps, 'onPress'> & {
  onPress?: () => void;
  /** In a browser, answers as the finger lifts, as every button does on a phone. */
  atLift: boolean;
};

export function PressedButton({
  onPress,
  atLift: _atLift,
  ...button
}: PressedButtonProps): ReactElement {
  return <PaperButton {...button} onPress={onPress && oncePerTap(onPress)} />;
}
