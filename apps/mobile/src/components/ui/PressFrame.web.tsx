import type { ReactElement, TouchEvent } from 'react';
import type { PressFrameProps } from './PressFrame';

function liftedInside({ changedTouches, currentTarget }: TouchEvent): boolean {
  const { clientX: x, clientY: y } = changedTouches[0]!;
  const { left, right, top, bottom } = currentTarget.getBoundingClientRect();
  return left <= x && x <= right && top <= y && y <= bottom;
}

/**
 * Dims its button while pressed. After a touch, a browser acts out a mouse's hover, press and focus
 * before it clicks, which takes a third of a tap's time; `onLift` skips that.
 */
export function PressFrame({ onLift, children }: PressFrameProps): ReactElement {
  const lift = (event: TouchEvent): void => {
    // A touch that has scrolled cannot be cancelled.
    if (!onLift || !event.cancelable || event.touches.length > 0 || !liftedInside(event)) return;
    event.preventDefault();
    (document.activeElement as HTMLElement | null)?.blur();
    onLift();
  };
  return (
    <div className="box isolate active:opacity-70" onTouchEnd={lift}>
      {children}
    </div>
  );
}
