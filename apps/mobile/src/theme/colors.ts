export const colors = {
  brand: '#2563EB',
  page: '#F9FAFB',
  surface: '#FFFFFF',
  ink: '#111827',
  muted: '#6B7280',
  line: '#E5E7EB',
  outline: '#9CA3AF',
  white: '#FFFFFF',
  scrim: 'rgba(17, 24, 39, 0.45)',
} as const;

/** Each `ink` keeps a contrast of 4.5 on its `tint` and on white; `solid` is for shapes only. */
export const tones = {
  blue: { ink: '#1D4ED8', tint: '#EFF6FF', solid: '#60A5FA' },
  green: { ink: '#15803D', tint: '#F0FDF4', solid: '#22C55E' },
  amber: { ink: '#B45309', tint: '#FFFBEB', solid: '#F59E0B' },
  red: { ink: '#B91C1C', tint: '#FEF2F2', solid: '#F87171' },
  grey: { ink: '#4B5563', tint: '#F3F4F6', solid: '#9CA3AF' },
  purple: { ink: '#7E22CE', tint: '#FAF5FF', solid: '#A855F7' },
} as const;

export type Tone = keyof typeof tones;
