// Imported weight by weight: the package's index would bundle all fourteen.
import { KantumruyPro_400Regular } from '@expo-google-fonts/kantumruy-pro/400Regular';
import { KantumruyPro_500Medium } from '@expo-google-fonts/kantumruy-pro/500Medium';
import { KantumruyPro_700Bold } from '@expo-google-fonts/kantumruy-pro/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform } from 'react-native';
import { fontNames } from './typography';

export const fontFiles = {
  [fontNames.regular]: KantumruyPro_400Regular,
  [fontNames.medium]: KantumruyPro_500Medium,
  [fontNames.bold]: KantumruyPro_700Bold,
  ...Ionicons.font,
};

/** The `fontFamily` for text that cannot take a class, such as Paper's or a chart's. */
export function fontFamily(weight: keyof typeof fontNames): string {
  return Platform.OS === 'web' ? `${fontNames[weight]}, sans-serif` : fontNames[weight];
}
