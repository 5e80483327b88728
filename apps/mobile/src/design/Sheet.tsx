import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./IconButton";
import { Row } from "./layout";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { ToastHost } from "./toasts";
import { radii, spacing } from "./tokens";

interface SheetProps {
  children: ReactNode;
  footer?: ReactNode;
  isVisible: boolean;
  /**
   * "form" scrolls padded content, "rows" scrolls edge-to-edge rows, and "list" is a full-height
   * container for a child that scrolls itself.
   */
  layout?: "form" | "rows" | "list";
  onClose: () => void;
  title: string;
}

export function Sheet({
  children,
  footer,
  isVisible,
  layout = "form",
  onClose,
  title,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <Modal
      animationType="fade"
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
      transparent
      visible={isVisible}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} tabIndex={-1} />
        <View
          style={[styles.sheet, layout === "list" && styles.fill, { paddingBottom: insets.bottom }]}
        >
          <Row style={styles.header}>
            <Text numberOfLines={2} role="heading" style={styles.fill} variant="heading">
              {title}
            </Text>
            <IconButton color="textMuted" icon={X} label={t("common.close")} onPress={onClose} />
          </Row>
          {layout === "list" ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView contentContainerStyle={styles[layout]} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      {isVisible && <ToastHost />}
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    fill: { flex: 1 },
    footer: {
      borderTopColor: colors.border,
      borderTopWidth: StyleSheet.hairlineWidth,
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    form: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
    header: { padding: spacing.sm, paddingLeft: spacing.lg },
    overlay: { backgroundColor: colors.overlay, flex: 1, justifyContent: "flex-end" },
    rows: { paddingBottom: spacing.sm },
    sheet: {
      backgroundColor: colors.surface,
      borderTopLeftRadius: radii.panel,
      borderTopRightRadius: radii.panel,
      flexShrink: 1,
    },
  }),
);
