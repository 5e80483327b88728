import MessageCircle from "lucide-react-native/icons/message-circle";
import Send from "lucide-react-native/icons/send";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, useTheme } from "../design";
import type { ChannelResponse } from "../protocol";

// Each service's own hue, so that the two differ at a glance in both themes.
const CHANNEL_ICONS = {
  messenger: { backgroundColor: "#8B3DFF", Glyph: MessageCircle },
  telegram: { backgroundColor: "#1B8BC4", Glyph: Send },
};

interface ChannelIconProps {
  size?: number;
  type: ChannelResponse["type"];
}

export function ChannelIcon({ size = 40, type }: ChannelIconProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { backgroundColor, Glyph } = CHANNEL_ICONS[type];
  return (
    <View
      aria-label={t(`channels.types.${type}`)}
      role="img"
      style={[styles.circle, { backgroundColor, height: size, width: size }]}
    >
      <Glyph color={colors.onOverlay} size={size * 0.55} strokeWidth={2.5} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", borderRadius: radii.pill, justifyContent: "center" },
});
