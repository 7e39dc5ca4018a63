export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

export const typography = {
  display: {fontFamily: fonts.bold, fontSize: 32, lineHeight: 42},
  headline: {fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28},
  title: {fontFamily: fonts.semibold, fontSize: 18, lineHeight: 26},
  row: {fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21},
  strong: {fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20},
  label: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 20},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.regular, fontSize: 12.5, lineHeight: 18},
  badge: {fontFamily: fonts.medium, fontSize: 12, lineHeight: 18},
} as const;

export type TextVariant = keyof typeof typography;
