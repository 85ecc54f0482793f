export type { ColorName, GradientStops } from './colors';
export { createThemedStyles } from './createThemedStyles';
export { getRowShare } from './getRowShare';
export * from './metrics';
export { getCardStyle } from './surfaces';
export { ThemeProvider, useTheme } from './ThemeProvider';
