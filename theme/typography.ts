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

/** The limits that a text may set on the system's font scale. */
export const FONT_SCALE_CAPS = [1, 1.2, 1.3, 1.4, 1.5, 2] as const;
export const DEFAULT_FONT_SCALE_CAP = 2;
