import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Row } from "../../design";

interface ChipGroupProps {
  children: ReactNode;
  /** Read by screen readers. */
  label: string;
}

export function ChipGroup({ children, label }: ChipGroupProps) {
  return (
    <Row aria-label={label} role="radiogroup" style={styles.group} wrap>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target already separates the rows.
  group: { rowGap: 0 },
});
