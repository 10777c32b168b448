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
