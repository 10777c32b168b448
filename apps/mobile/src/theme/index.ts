export { colors, tones, type Tone } from './colors';
export { fontFamily, fontFiles } from './fonts';
export { paperTheme } from './paper';
export { radius } from './radius';
export { shadows } from './shadows';
export { sizes } from './sizes';
export { typeScale } from './typography';
