import { createContext, use, type PropsWithChildren } from 'react';
import { useColorScheme, type StyleSheet } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export type AppearanceMode = 'system' | 'light' | 'dark';

const lightTheme = { isDark: false, colors: lightColors };
const darkTheme = { isDark: true, colors: darkColors };

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ mode, children }: PropsWithChildren<{ mode: AppearanceMode }>) {
  const systemScheme = useColorScheme();
  const scheme = mode === 'system' ? systemScheme : mode;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
) {
  const lightStyles = buildStyles(lightColors);
  const darkStyles = buildStyles(darkColors);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
