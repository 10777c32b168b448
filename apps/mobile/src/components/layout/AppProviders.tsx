import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { fontFiles, paperTheme } from '@/theme';
import { ConfirmHost, Icon, ToastHost, type IconName } from '../ui';

void preventAutoHideAsync();

const paperSettings = {
  // In a browser the ripple measures the page at each press. A button dims there instead.
  rippleEffectEnabled: Platform.OS !== 'web',
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};

type Props = { children: ReactNode };

/** The router provides the safe area. */
export function AppProviders({ children }: Props): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  // A browser swaps fonts in as they arrive; a phone must have them before it lays out text.
  const ready = Platform.OS === 'web' || fontsLoaded || fontError !== null;

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <PaperProvider theme={paperTheme} settings={paperSettings}>
          <StatusBar style="light" />
          {children}
          <ConfirmHost />
          <ToastHost />
        </PaperProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
