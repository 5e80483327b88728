import { type FlexStyle, StyleSheet, View, type ViewProps } from "react-native";

import { useTheme } from "./theme";
import { spacing } from "./tokens";

interface ColumnProps extends ViewProps {
  align?: FlexStyle["alignItems"];
  flex?: number;
  gap?: keyof typeof spacing;
  justify?: FlexStyle["justifyContent"];
}

export function Column({ align, flex, gap, justify, style, ...viewProps }: ColumnProps) {
  const layout = { alignItems: align, flex, gap: gap && spacing[gap], justifyContent: justify };
  return <View {...viewProps} style={[layout, style]} />;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Row({ align = "center", gap = "sm", style, wrap, ...columnProps }: RowProps) {
  return (
    <Column
      {...columnProps}
      align={align}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

export function Separator() {
  const { colors } = useTheme();
  return <View style={[styles.separator, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  separator: { height: StyleSheet.hairlineWidth },
  wrap: { flexWrap: "wrap" },
});
