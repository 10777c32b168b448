export { colors, tones, type Tone } from './colors';
export { fontFamily, fontFiles } from './fonts';
export { radius, shadows, sizes } from './metrics';
export { paperTheme } from './paper';
export { typeScale } from './typography';
