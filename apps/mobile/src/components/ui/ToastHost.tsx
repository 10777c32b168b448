import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastKind } from '@/services/toast';
import { shadows, sizes } from '@/theme';
import { Notice } from './Notice';

function renderToast({
  type,
  text1 = '',
  text2,
  onPress,
  isVisible,
  hide,
}: ToastConfigParams<unknown>): ReactElement | null {
  // The library only slides a finished toast off the screen, where it would still be read out.
  if (!isVisible) return null;
  return (
    <Pressable
      testID="toast"
      onPress={() => {
        hide();
        onPress();
      }}
      className="w-11/12 max-w-narrow rounded-control"
      style={shadows.floating}
    >
      <Notice kind={type as ToastKind} title={text2} message={text1} />
    </Pressable>
  );
}

const config: ToastConfig = {
  success: renderToast,
  info: renderToast,
  warning: renderToast,
  error: renderToast,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={config} topOffset={insets.top + sizes.header + 8} />;
}
