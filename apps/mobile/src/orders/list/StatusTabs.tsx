import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet } from "react-native";

import { createThemedStyles, spacing, Text, TOUCH_TARGET_SIZE } from "../../design";
import { ORDER_STATUSES, type OrderStatus } from "../order";

interface StatusTabsProps {
  onChange: (status: OrderStatus) => void;
  value: OrderStatus;
}

/** The tabs share the width, and scroll when a large font makes them overflow it. */
export function StatusTabs({ onChange, value }: StatusTabsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
    >
      {ORDER_STATUSES.map((status) => (
        <Pressable
          aria-selected={status === value}
          key={status}
          onPress={() => onChange(status)}
          role="tab"
          style={({ pressed }) => [
            styles.tab,
            status === value && styles.selected,
            pressed && styles.pressed,
          ]}
        >
          <Text color={status === value ? "accent" : "textMuted"} variant="label">
            {t(`orders.tabs.${status}`)}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bar: {
      borderBottomColor: colors.border,
      borderBottomWidth: StyleSheet.hairlineWidth,
      flexGrow: 0,
      flexShrink: 0,
    },
    content: { flexGrow: 1, paddingHorizontal: spacing.xs },
    pressed: { backgroundColor: colors.pressed },
    selected: { borderBottomColor: colors.accent, borderBottomWidth: 2, paddingTop: 2 },
    tab: {
      alignItems: "center",
      flexGrow: 1,
      justifyContent: "center",
      minHeight: TOUCH_TARGET_SIZE,
      paddingHorizontal: spacing.sm,
    },
  }),
);
