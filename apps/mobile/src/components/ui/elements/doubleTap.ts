const WITHIN_MS = 350;
const WITHIN_POINTS = 30;

type Tap = { pageX: number; pageY: number; timestamp: number };

let last: Tap | undefined;

/**
 * Notes a finger's tap, and tells whether it is the second of a double tap. That one is dropped: it
 * lands on whatever took the first control's place, such as the next shop's Check in. A screen
 * reader's press has no place, and is never one.
 */
export function isSecondTap(tap: Tap | undefined): boolean {
  const first = last;
  last = tap;
  if (!first || !tap || tap.timestamp - first.timestamp > WITHIN_MS) return false;
  return Math.hypot(tap.pageX - first.pageX, tap.pageY - first.pageY) < WITHIN_POINTS;
}
