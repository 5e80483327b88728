import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { type ColorName, createThemedStyles, radii, Row, spacing, Text, useTheme } from "../design";

interface DraftFrameProps {
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  borderColor?: ColorName;
  children?: ReactNode;
  leading: ReactNode;
  title: string;
}

export function DraftFrame({
  actions,
  borderColor = "border",
  children,
  leading,
  title,
}: DraftFrameProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      aria-label={t("drafts.title")}
      role="group"
      style={[styles.frame, { borderColor: colors[borderColor] }]}
    >
      <Row style={styles.header}>
        {leading}
        <Text aria-live="polite" style={styles.title} variant="label">
          {title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </Row>
      {!!children && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    actions: { flexDirection: "row" },
    body: { flexShrink: 1, gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
    frame: {
      backgroundColor: colors.surface,
      borderRadius: radii.panel,
      borderWidth: 1,
      flexShrink: 1,
      marginHorizontal: spacing.md,
      marginVertical: spacing.xs,
    },
    header: { paddingLeft: spacing.md },
    title: { flex: 1, paddingVertical: spacing.sm },
  }),
);
