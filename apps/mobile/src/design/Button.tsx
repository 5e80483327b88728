import {
  ActivityIndicator,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import { createThemedStyles, useTheme } from "./theme";
import { DISABLED_OPACITY, radii, spacing, TOUCH_TARGET_SIZE } from "./tokens";

const LABEL_COLORS = {
  danger: "danger",
  ghost: "accent",
  primary: "onAccent",
  secondary: "text",
} as const;

interface ButtonProps extends Omit<PressableProps, "children" | "style"> {
  icon?: IconComponent;
  /** Reduces the horizontal padding, for several buttons in one row. */
  isCompact?: boolean;
  isLoading?: boolean;
  label: string;
  style?: StyleProp<ViewStyle>;
  variant?: keyof typeof LABEL_COLORS;
}

export function Button({
  disabled,
  icon,
  isCompact,
  isLoading = false,
  label,
  style,
  variant = "primary",
  ...pressableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Pressable
      aria-busy={isLoading}
      aria-label={pressableProps.accessibilityLabel ?? label}
      role="button"
      {...pressableProps}
      disabled={disabled || isLoading}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {!isLoading && icon && <Icon color={labelColor} icon={icon} />}
      <Text align="center" color={labelColor} style={styles.label} variant="label">
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    button: {
      alignItems: "center",
      borderRadius: radii.control,
      flexDirection: "row",
      gap: spacing.sm,
      justifyContent: "center",
      minHeight: TOUCH_TARGET_SIZE,
      minWidth: TOUCH_TARGET_SIZE,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
    },
    compact: { gap: spacing.xs, paddingHorizontal: spacing.sm },
    danger: { borderColor: colors.danger, borderWidth: 1 },
    disabled: { opacity: DISABLED_OPACITY },
    ghost: {},
    label: { flexShrink: 1 },
    pressed: { opacity: 0.7 },
    primary: { backgroundColor: colors.accent },
    secondary: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  }),
);
