export const fontNames = {
  regular: 'KantumruyPro-Regular',
  medium: 'KantumruyPro-Medium',
  bold: 'KantumruyPro-Bold',
} as const;

export const typeScale = {
  title: { fontSize: 22, lineHeight: 28 },
  heading: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;
