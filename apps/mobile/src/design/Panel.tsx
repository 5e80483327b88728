import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { Row, Separator } from "./layout";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { radii, spacing } from "./tokens";

interface PanelProps extends ViewProps {
  title?: string;
  /** Rendered beside the title. */
  trailing?: ReactNode;
}

export function Panel({ children, style, title, trailing, ...viewProps }: PanelProps) {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.panel, styles.padded, style]}>
      {!!title && (
        <Row>
          <Text role="heading" style={styles.title} variant="title">
            {title}
          </Text>
          {trailing}
        </Row>
      )}
      {children}
    </View>
  );
}

/** A panel of edge-to-edge rows with a separator between them. */
export function ListPanel({ children, style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View {...viewProps} style={[styles.panel, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    padded: { gap: spacing.md, padding: spacing.lg },
    panel: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.panel,
      borderWidth: 1,
      overflow: "hidden",
    },
    title: { flex: 1 },
  }),
);
