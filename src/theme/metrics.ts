export const spacing = {
  xs: 4,
  sm: 8,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;

/** The space between neighbouring cards. */
export const CARD_GAP = 12;

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, round: 999 } as const;

export const touchTargets = { adult: 48, button: 56, child: 64 } as const;

/** Windows at least this wide use two columns. */
export const WIDE_LAYOUT_WIDTH = 720;

/** Windows lower than this, such as a phone on its side, use compact layouts. */
export const SHORT_LAYOUT_HEIGHT = 500;

/** The widest that content grows: one column, or a whole page. */
export const maxWidths = { dialog: 420, column: 640, page: 1200 } as const;

export const MAX_FONT_SCALE = 2;

/** The steps of enlarged text: a layout changes above one, or a text stops growing at one. */
export const fontScales = { sm: 1.15, md: 1.3, lg: 1.5 } as const;

/** The most that a picture card grows with the text size, so that its label never outgrows its picture. */
export const MAX_CARD_SCALE = 1.4;

const fonts = {
  medium: 'Metropolis-Medium',
  semiBold: 'Metropolis-SemiBold',
  bold: 'Metropolis-Bold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 48 },
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  label: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 18 },
  tiny: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
} as const;
