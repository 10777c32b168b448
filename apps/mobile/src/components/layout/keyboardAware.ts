import { useKeyboardState } from 'react-native-keyboard-controller';

export { KeyboardAwareScrollView, KeyboardProvider } from 'react-native-keyboard-controller';

export function useKeyboardIsUp(): boolean {
  return useKeyboardState((keyboard) => keyboard.isVisible);
}
