import type { ReactElement } from 'react';
import { View } from 'react-native';

type Props = { onPress: () => void };

/** Takes taps but never the keyboard's focus: every panel has its own Close button. */
export function Scrim({ onPress }: Props): ReactElement {
  return (
    <View
      className="absolute inset-0 bg-scrim"
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
    />
  );
}
