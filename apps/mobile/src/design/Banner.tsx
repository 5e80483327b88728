import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { Button } from "./Button";
import { Icon, type IconComponent } from "./Icon";
import { Row } from "./layout";
import { Text } from "./Text";
import { useTheme } from "./theme";
import { radii, spacing, type Tone, toneColors } from "./tokens";

const TONE_ICONS: Record<Tone, IconComponent> = {
  accent: Info,
  danger: CircleAlert,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
};

interface BannerProps {
  actionLabel?: string;
  icon?: IconComponent;
  /** Rounds the corners, for a banner inside padded content. */
  isRounded?: boolean;
  message: string;
  onAction?: () => void;
  style?: StyleProp<ViewStyle>;
  tone?: Tone;
}

export function Banner({
  actionLabel,
  icon,
  isRounded,
  message,
  onAction,
  style,
  tone = "neutral",
}: BannerProps) {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  return (
    <Row
      style={[
        styles.banner,
        isRounded && styles.rounded,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon color={foreground} icon={icon ?? TONE_ICONS[tone]} />
      <Text aria-live="polite" role="alert" style={styles.message} variant="secondary">
        {message}
      </Text>
      {!!actionLabel && (
        <Button
          isCompact
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
          variant="ghost"
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { marginRight: -spacing.sm, maxWidth: "45%" },
  banner: { paddingHorizontal: spacing.lg },
  message: { flex: 1, paddingVertical: spacing.sm },
  rounded: { borderRadius: radii.row, paddingHorizontal: spacing.md },
});
