import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";

interface ChipGroupProps {
  children: ReactNode;
  /** Read by screen readers. */
  label: string;
}

export function ChipGroup({ children, label }: ChipGroupProps) {
  return (
    <View aria-label={label} role="radiogroup" style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target already separates the rows.
  group: { columnGap: spacing.sm, flexDirection: "row", flexWrap: "wrap" },
});
