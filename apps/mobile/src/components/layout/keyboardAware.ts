import { useKeyboardState } from 'react-native-keyboard-controller';

export { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

export function useKeyboardIsUp(): boolean {
  return useKeyboardState((keyboard) => keyboard.isVisible);
}
