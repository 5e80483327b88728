import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { HeaderHeightContext } from "@react-navigation/elements";
import { type ReactNode, useContext } from "react";
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "./theme";
import { spacing } from "./tokens";

interface ScreenProps {
  children: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pinned above the content, edge to edge: banners and filters. */
  header?: ReactNode;
  isRefreshing?: boolean;
  /** "form" scrolls padded content; "list" is a plain container for a child that scrolls itself. */
  layout?: "form" | "list";
  onRefresh?: () => void;
}

export function Screen({
  children,
  footer,
  header,
  isRefreshing = false,
  layout = "form",
  onRefresh,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingTop: headerHeight > 0 ? 0 : insets.top,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.fill}
      >
        {header}
        {layout === "list" ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            contentContainerStyle={styles.form}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && <RefreshControl onRefresh={onRefresh} refreshing={isRefreshing} />
            }
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    fill: { flex: 1 },
    footer: {
      backgroundColor: colors.surface,
      borderTopColor: colors.border,
      borderTopWidth: StyleSheet.hairlineWidth,
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    form: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
    screen: { backgroundColor: colors.background, flex: 1 },
  }),
);
