import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { type ColorName, DISABLED_OPACITY, spacing } from "./tokens";

interface ListRowProps extends Omit<PressableProps, "children" | "style"> {
  /** Rendered below the subtitle. */
  children?: ReactNode;
  color?: ColorName;
  hasChevron?: boolean;
  icon?: IconComponent;
  leading?: ReactNode;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
  subtitle?: string | null;
  title: string;
  trailing?: ReactNode;
}

export function ListRow({
  children,
  color,
  hasChevron,
  icon,
  leading,
  numberOfLines = 2,
  style,
  subtitle,
  title,
  trailing,
  ...pressableProps
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon color={color ?? "textMuted"} icon={icon} size={22} />}
      {leading}
      <View style={styles.body}>
        <Text color={color} numberOfLines={numberOfLines} variant="title">
          {title}
        </Text>
        {!!subtitle && (
          <Text color="textMuted" numberOfLines={numberOfLines} variant="caption">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon color="textMuted" icon={ChevronRight} />}
    </>
  );
  if (!pressableProps.onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        styles.row,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
        style,
      ]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    body: { flex: 1 },
    disabled: { opacity: DISABLED_OPACITY },
    pressed: { backgroundColor: colors.pressed },
    row: {
      alignItems: "center",
      flexDirection: "row",
      gap: spacing.md,
      minHeight: 56,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
  }),
);
