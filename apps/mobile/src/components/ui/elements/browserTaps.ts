import type { DOMAttributes, MouseEvent, TouchEvent } from 'react';
import { isSecondTap } from './doubleTap';

const LONGEST_TAP_MS = 500;
/** A finger that comes down sooner after a scroll may only be stopping it. */
const AT_REST_MS = 150;

let movedAt = -Infinity;
let touchedAt = -Infinity;

const PASSING = { capture: true, passive: true };
addEventListener('touchstart', ({ timeStamp }) => (touchedAt = timeStamp), PASSING);
addEventListener('touchmove', ({ timeStamp }) => (movedAt = timeStamp), PASSING);
addEventListener('scroll', ({ timeStamp }) => (movedAt = timeStamp), PASSING);

function isSurelyTap({ timeStamp, touches }: TouchEvent): boolean {
  const isShort = timeStamp - touchedAt < LONGEST_TAP_MS;
  return isShort && touches.length === 0 && touchedAt - movedAt > AT_REST_MS;
}

function dropSecondClick(event: MouseEvent): void {
  if (event.detail > 1) event.stopPropagation();
}

/**
 * For a browser's element, beside its click handler. After a touch, a browser acts out a mouse's
 * hover, press and focus before it clicks, which takes a third of a tap's time. So a sure tap is
 * answered as the finger lifts, and any other touch is left for the browser to judge.
 */
export function browserTaps(onPress?: () => void, repeats = false): DOMAttributes<HTMLElement> {
  return {
    onTouchEnd(event) {
      // A touch that has scrolled cannot be cancelled, and is no tap.
      if (!event.cancelable || event.defaultPrevented) return;
      const { pageX, pageY } = event.changedTouches[0]!;
      if (!repeats && isSecondTap({ pageX, pageY, timestamp: event.timeStamp })) {
        event.preventDefault();
      } else if (onPress && isSurelyTap(event)) {
        event.preventDefault();
        (document.activeElement as HTMLElement | null)?.blur();
        onPress();
      }
    },
    onClickCapture: repeats ? undefined : dropSecondClick,
  };
}
