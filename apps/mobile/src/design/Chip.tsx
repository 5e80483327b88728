import type { ReactNode } from "react";
import { Pressable, type PressableProps, ScrollView, StyleSheet, View } from "react-native";

import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { DISABLED_OPACITY, radii, spacing, TOUCH_TARGET_SIZE } from "./tokens";

interface ChipProps extends Omit<PressableProps, "children" | "style"> {
  icon?: IconComponent;
  /** Makes the chip a radio button. Omit it for a chip that performs an action. */
  isSelected?: boolean;
  label: string;
  trailingIcon?: IconComponent;
}

export function Chip({ icon, isSelected, label, trailingIcon, ...pressableProps }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? "accent" : "text";
  return (
    <Pressable
      aria-checked={isSelected}
      role={isSelected === undefined ? "button" : "radio"}
      {...pressableProps}
      style={[styles.touchTarget, pressableProps.disabled && styles.disabled]}
    >
      {({ pressed }) => (
        <View style={[styles.chip, isSelected && styles.selected, pressed && styles.pressed]}>
          {icon && <Icon color={color} icon={icon} size={16} />}
          <Text
            color={color}
            numberOfLines={1}
            style={styles.label}
            variant={isSelected ? "label" : "secondary"}
          >
            {label}
          </Text>
          {trailingIcon && <Icon color={color} icon={trailingIcon} size={16} />}
        </View>
      )}
    </Pressable>
  );
}

interface ChipBarProps {
  children: ReactNode;
}

/** One edge-to-edge line of chips that scrolls horizontally. */
export function ChipBar({ children }: ChipBarProps) {
  const styles = useStyles();
  return (
    <ScrollView
      contentContainerStyle={styles.barContent}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bar: { flexGrow: 0, flexShrink: 0 },
    barContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
    chip: {
      alignItems: "center",
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.control,
      borderWidth: 1,
      flexDirection: "row",
      gap: spacing.xs,
      justifyContent: "center",
      minHeight: 36,
      paddingHorizontal: spacing.md,
    },
    disabled: { opacity: DISABLED_OPACITY },
    label: { flexShrink: 1 },
    pressed: { backgroundColor: colors.pressed },
    selected: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
    touchTarget: {
      justifyContent: "center",
      maxWidth: "100%",
      minHeight: TOUCH_TARGET_SIZE,
      minWidth: TOUCH_TARGET_SIZE,
    },
  }),
);
