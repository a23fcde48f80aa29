/** Each weight is a separate font file, named by its PostScript name. Never set fontWeight. */
export const FONT_FAMILIES = {
  'serif-bold': 'Fraunces-Bold',
  'serif-semibold': 'Fraunces-SemiBold',
  'sans-regular': 'PlusJakartaSans-Regular',
  'sans-medium': 'PlusJakartaSans-Medium',
  'sans-semibold': 'PlusJakartaSans-SemiBold',
  'sans-bold': 'PlusJakartaSans-Bold',
};

export const TEXT_SIZES = {
  display: { fontSize: 30, lineHeight: 36 },
  title: { fontSize: 24, lineHeight: 30 },
  heading: { fontSize: 19, lineHeight: 24 },
  body: { fontSize: 15, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 18 },
  overline: { fontSize: 11, lineHeight: 14 },
};
