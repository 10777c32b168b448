import type { PanGesture } from 'react-native-gesture-handler';

/** Further than a browser lets a finger travel before it takes the touch for scrolling. */
const START_DISTANCE = 20;

/** A browser ends a drag with a click on the card where it began. */
function swallowClick(): void {
  const stop = (event: Event): void => event.stopPropagation();
  window.addEventListener('click', stop, { capture: true, once: true });
  setTimeout(() => window.removeEventListener('click', stop, { capture: true }));
}

export function asCardDrag(pan: PanGesture): PanGesture {
  return pan.minDistance(START_DISTANCE).onFinalize((_event, dragged) => {
    if (dragged) swallowClick();
  });
}
