import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useThemeStore } from '../store/themeStore';
import { type Colors, darkColors, lightColors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const LIGHT_THEME: Theme = { isDark: false, colors: lightColors };
const DARK_THEME: Theme = { isDark: true, colors: darkColors };

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const preference = useThemeStore(state => state.preference);
  const systemScheme = useColorScheme();
  const isDark =
    (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
