import type { Theme } from "@react-navigation/native";
import { useMemo } from "react";

import { fontFamilies, useTheme } from "../design";

// Each weight is its own family. With a bold fontWeight, Android would use the system font.
const fonts: Theme["fonts"] = {
  bold: { fontFamily: fontFamilies.bold, fontWeight: "normal" },
  heavy: { fontFamily: fontFamilies.bold, fontWeight: "normal" },
  medium: { fontFamily: fontFamilies.semibold, fontWeight: "normal" },
  regular: { fontFamily: fontFamilies.regular, fontWeight: "normal" },
};

export function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      colors: {
        background: colors.background,
        border: colors.border,
        card: colors.background,
        notification: colors.accent,
        primary: colors.accent,
        text: colors.text,
      },
      dark: isDark,
      fonts,
    }),
    [colors, isDark],
  );
}
