import {
  ActivityIndicator,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { Icon, type IconComponent } from "./Icon";
import { createThemedStyles, useTheme } from "./theme";
import { type ColorName, DISABLED_OPACITY, radii, TOUCH_TARGET_SIZE } from "./tokens";

interface IconButtonProps extends Omit<PressableProps, "children" | "style"> {
  color?: ColorName;
  icon: IconComponent;
  isLoading?: boolean;
  /** Read by screen readers. */
  label: string;
  style?: StyleProp<ViewStyle>;
  variant?: "ghost" | "primary" | "secondary";
}

export function IconButton({
  color = "text",
  disabled,
  icon,
  isLoading = false,
  label,
  style,
  variant = "ghost",
  ...pressableProps
}: IconButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const iconColor = variant === "primary" ? "onAccent" : color;
  return (
    <Pressable
      aria-label={label}
      role="button"
      {...pressableProps}
      disabled={disabled || isLoading}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[iconColor]} />
      ) : (
        <Icon color={iconColor} icon={icon} size={22} />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    button: {
      alignItems: "center",
      borderRadius: radii.control,
      height: TOUCH_TARGET_SIZE,
      justifyContent: "center",
      width: TOUCH_TARGET_SIZE,
    },
    disabled: { opacity: DISABLED_OPACITY },
    ghost: {},
    pressed: { opacity: 0.6 },
    primary: { backgroundColor: colors.accent },
    secondary: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  }),
);
