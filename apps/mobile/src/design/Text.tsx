import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { useTheme } from "./theme";
import { type ColorName, fontFamilies, typography } from "./tokens";

export interface TextProps extends NativeTextProps {
  align?: "left" | "center" | "right";
  color?: ColorName;
  variant?: keyof typeof typography;
  weight?: keyof typeof fontFamilies;
}

export function Text({
  align,
  color = "text",
  style,
  variant = "body",
  weight,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
