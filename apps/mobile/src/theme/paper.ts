import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors, tones } from './colors';
import { fontFamily } from './fonts';
import { radius } from './radius';
import { typeScale } from './typography';

const fonts = configureFonts({
  config: { fontFamily: fontFamily('regular'), fontWeight: '400', letterSpacing: 0 },
});

/** Every colour is replaced, since any left over would be Paper's lavender. */
export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: radius.control,
  fonts: {
    ...fonts,
    labelLarge: { ...fonts.labelLarge, ...typeScale.body, fontFamily: fontFamily('bold') },
  },
  colors: {
    primary: colors.brand,
    onPrimary: colors.white,
    primaryContainer: tones.blue.tint,
    onPrimaryContainer: tones.blue.ink,
    secondary: tones.blue.ink,
    onSecondary: colors.white,
    secondaryContainer: tones.blue.tint,
    onSecondaryContainer: tones.blue.ink,
    tertiary: tones.purple.ink,
    onTertiary: colors.white,
    tertiaryContainer: tones.purple.tint,
    onTertiaryContainer: tones.purple.ink,
    error: tones.red.ink,
    onError: colors.white,
    errorContainer: tones.red.tint,
    onErrorContainer: tones.red.ink,
    background: colors.surface,
    onBackground: colors.ink,
    surface: colors.surface,
    onSurface: colors.ink,
    surfaceVariant: tones.grey.tint,
    onSurfaceVariant: colors.muted,
    surfaceDisabled: colors.line,
    onSurfaceDisabled: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.line,
    inverseSurface: colors.ink,
    inverseOnSurface: colors.white,
    inversePrimary: tones.blue.solid,
    shadow: colors.ink,
    scrim: colors.ink,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
};
