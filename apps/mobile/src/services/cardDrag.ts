import type { PanGesture } from 'react-native-gesture-handler';

const HOLD_MS = 350;

/** Lets a card in a list be dragged and still be tapped and scrolled. A phone waits for a hold. */
export function asCardDrag(pan: PanGesture): PanGesture {
  return pan.activateAfterLongPress(HOLD_MS);
}
