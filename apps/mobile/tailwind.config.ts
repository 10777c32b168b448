import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { colors, tones } from './src/theme/colors';
import { radius } from './src/theme/radius';
import { sizes } from './src/theme/sizes';
import { fontNames, typeScale } from './src/theme/typography';

function mapValues<In, Out>(table: Record<string, In>, convert: (value: In) => Out) {
  return Object.fromEntries(Object.entries(table).map(([key, value]) => [key, convert(value)]));
}

const px = (value: number): string => `${value}px`;

/** Used or not, these have a browser set some fifty variables on every element that it styles. */
const SLOW_PLUGINS = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

export default {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [nativewind],
  darkMode: 'class',
  corePlugins: Object.fromEntries(SLOW_PLUGINS.map((name) => [name, false])),
  theme: {
    colors: { transparent: 'transparent', ...colors, ...tones },
    // Each weight is its own font file, so `font-bold` picks a family and never a weight.
    fontWeight: {},
    extend: {
      fontFamily: mapValues(fontNames, (name) => [name, 'sans-serif']),
      fontSize: mapValues(typeScale, ({ fontSize, lineHeight }): [string, string] => [
        px(fontSize),
        px(lineHeight),
      ]),
      borderRadius: mapValues(radius, px),
      spacing: mapValues(sizes, px),
    },
  },
} satisfies Config;
