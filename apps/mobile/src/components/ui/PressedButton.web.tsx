import type { ReactElement } from 'react';
import { Button as PaperButton } from 'react-native-paper';
import { browserTaps } from './elements/browserTaps';
import type { PressedButtonProps } from './PressedButton';

/** Dims while pressed. */
export function PressedButton({ onPress, ...button }: PressedButtonProps): ReactElement {
  return (
    <div
      className="box isolate active:opacity-70"
      {...browserTaps(button.disabled ? undefined : onPress)}
    >
      <PaperButton {...button} onPress={onPress && (() => onPress())} />
    </div>
  );
}
