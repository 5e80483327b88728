import { createContext, type PropsWithChildren, useContext } from "react";
import { useColorScheme } from "react-native";

import { type Colors, darkColors, lightColors } from "./tokens";

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

const darkTheme: Theme = { colors: darkColors, isDark: true };
const lightTheme: Theme = { colors: lightColors, isDark: false };

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for styles that depend on the theme. Each theme's styles are built once. */
export function createThemedStyles<Styles>(createStyles: (colors: Colors) => Styles) {
  const darkStyles = createStyles(darkColors);
  const lightStyles = createStyles(lightColors);
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
