import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, View } from 'react-native';

const FADE_MS = 500;

let showing = 0;

/** While one is, iOS refuses to show another beside it, and never tries again. */
export function isPanelShowing(): boolean {
  return showing > 0;
}

function countAsShowing(): () => void {
  showing++;
  return () => void setTimeout(() => showing--, FADE_MS);
}

type Props = { label: string; onClose: () => void; children: ReactNode };

/** Lies over the shaded screen. The shade takes taps but no focus, so each has its own Close button. */
export function Panel({ label, onClose, children }: Props): ReactElement {
  useEffect(() => countAsShowing(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        className="absolute inset-0 bg-scrim"
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      {children}
    </Modal>
  );
}
