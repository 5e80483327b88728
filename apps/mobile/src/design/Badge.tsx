import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon, type IconComponent } from "./Icon";
import { Row } from "./layout";
import { Text } from "./Text";
import { useTheme } from "./theme";
import { radii, spacing, type Tone, toneColors } from "./tokens";

const MAX_BADGE_COUNT = 99;

interface BadgeProps {
  icon?: IconComponent;
  label: string;
  style?: StyleProp<ViewStyle>;
  tone?: Tone;
}

export function Badge({ icon, label, style, tone = "neutral" }: BadgeProps) {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  // The outer row stops the badge from stretching to the width of a column.
  return (
    <Row style={style}>
      <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon color={foreground} icon={icon} size={14} />}
        <Text color={foreground} style={styles.label} variant="caption" weight="semibold">
          {label}
        </Text>
      </Row>
    </Row>
  );
}

export function formatBadgeCount(count: number, { hasMore = false } = {}): string {
  return hasMore || count > MAX_BADGE_COUNT
    ? `${Math.min(count, MAX_BADGE_COUNT)}+`
    : String(count);
}

interface CountBadgeProps {
  count: number;
}

export function CountBadge({ count }: CountBadgeProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.count, { backgroundColor: colors.accent }]}>
      <Text align="center" color="onAccent" variant="caption" weight="bold">
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.control,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
  },
  count: { borderRadius: radii.pill, minWidth: 21, paddingHorizontal: 6 },
  label: { flexShrink: 1 },
});
