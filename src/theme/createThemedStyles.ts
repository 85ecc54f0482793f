import { StyleSheet } from 'react-native';
import type { Colors } from './colors';
import { useTheme } from './ThemeProvider';

/** Returns a hook whose style sheet is created once per theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(getStyles: (colors: Colors) => Styles): () => Styles {
  const sheets = new Map<Colors, Styles>();
  return function useStyles(): Styles {
    const { colors } = useTheme();
    const sheet = sheets.get(colors) ?? StyleSheet.create(getStyles(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
