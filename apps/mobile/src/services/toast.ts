import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'info' | 'warning' | 'error';

const GLANCE_MS = 2500;
const READING_MS_PER_CHARACTER = 50;

/** Shows a passing message under the header, for as long as it takes to read. */
export function showToast(message: string, kind: ToastKind = 'success'): void {
  Toast.show({
    type: kind,
    text1: message,
    visibilityTime: GLANCE_MS + message.length * READING_MS_PER_CHARACTER,
  });
}
