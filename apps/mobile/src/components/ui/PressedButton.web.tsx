import type { ReactElement, TouchEvent } from 'react';
import { Button as PaperButton } from 'react-native-paper';
import { NO_SECOND_TAP } from './elements/noSecondTap';
import type { PressedButtonProps } from './PressedButton';

/** A touch that has scrolled cannot be cancelled, and a second tap has been already. */
function isTap(event: TouchEvent): boolean {
  if (!event.cancelable || event.defaultPrevented || event.touches.length > 0) return false;
  const { clientX: x, clientY: y } = event.changedTouches[0]!;
  const { left, right, top, bottom } = event.currentTarget.getBoundingClientRect();
  return left <= x && x <= right && top <= y && y <= bottom;
}

/**
 * Dims while pressed. After a touch, a browser acts out a mouse's hover, press and focus before it
 * clicks, which takes a third of a tap's time; `atLift` skips that.
 */
export function PressedButton({ onPress, atLift, ...button }: PressedButtonProps): ReactElement {
  const lift = (event: TouchEvent): void => {
    if (!atLift || !onPress || button.disabled || !isTap(event)) return;
    event.preventDefault();
    (document.activeElement as HTMLElement | null)?.blur();
    onPress();
  };
  return (
    <div className="box isolate active:opacity-70" {...NO_SECOND_TAP} onTouchEnd={lift}>
      <PaperButton {...button} onPress={onPress && (() => onPress())} />
    </div>
  );
}
