import type { MouseEvent, TouchEvent } from 'react';
import { isSecondTap } from './doubleTap';

/** For a browser's element: keeps the second of a double tap or double click from reaching it. */
export const NO_SECOND_TAP = {
  onTouchEndCapture(event: TouchEvent): void {
    const { pageX, pageY } = event.changedTouches[0]!;
    // A touch that has scrolled cannot be cancelled, and is no tap.
    if (event.cancelable && isSecondTap({ pageX, pageY, timestamp: event.timeStamp })) {
      event.preventDefault();
    }
  },
  onClickCapture(event: MouseEvent): void {
    if (event.detail > 1) event.stopPropagation();
  },
};
