import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button } from "./Button";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import { createThemedStyles, useTheme } from "./theme";
import { radii, spacing } from "./tokens";

interface EmptyStateProps {
  /** The buttons for the next step. */
  children?: ReactNode;
  icon: IconComponent;
  message?: string;
  title: string;
}

export function EmptyState({ children, icon, message, title }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconFrame}>
        <Icon color="textMuted" icon={icon} size={28} />
      </View>
      <Text align="center" variant="title">
        {title}
      </Text>
      {!!message && (
        <Text align="center" color="textMuted" variant="secondary">
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={t("common.loading")} color={colors.accent} size="large" />
    </View>
  );
}

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CircleAlert} title={message}>
      <Button label={t("common.retry")} onPress={() => onRetry()} variant="secondary" />
    </EmptyState>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    actions: { gap: spacing.sm, marginTop: spacing.md },
    container: {
      alignItems: "center",
      flexGrow: 1,
      gap: spacing.xs,
      justifyContent: "center",
      padding: spacing.xl,
    },
    iconFrame: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.panel,
      borderWidth: 1,
      marginBottom: spacing.md,
      padding: spacing.lg,
    },
  }),
);
