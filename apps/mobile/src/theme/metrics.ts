export const radius = { control: 12, card: 16, sheet: 24 } as const;

export const sizes = {
  gutter: 20,
  touch: 44,
  control: 48,
  header: 56,
  /** The widest that content grows in a desktop browser. */
  column: 720,
  /** The same for sheets, dialogs, toasts and the sign-in form. */
  narrow: 480,
} as const;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.08)' },
  floating: { boxShadow: '0 4px 12px rgba(17, 24, 39, 0.2)' },
} as const;
