export const radius = { control: 12, card: 16, sheet: 24 } as const;
