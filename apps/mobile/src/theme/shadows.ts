export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.08)' },
  floating: { boxShadow: '0 4px 12px rgba(17, 24, 39, 0.2)' },
} as const;
