import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { createThemedStyles, Icon, radii, Row, spacing, Text } from "../../design";
import { formatTime } from "../../i18n";
import type { ChatMessage } from "../chatMessage";
import { BUBBLE_COLORS } from "./bubbleColors";

const STATUS_ICONS = { failed: CircleAlert, sending: Clock, sent: Check };

interface MessageMetaProps {
  isOverPhoto?: boolean;
  message: ChatMessage;
}

/** The time, the edit mark and the delivery state. */
export function MessageMeta({ isOverPhoto, message }: MessageMetaProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { createdAt, direction, isEdited, status } = message;
  const color = isOverPhoto ? "onOverlay" : BUBBLE_COLORS[direction].muted;
  return (
    <Row gap="xs" style={isOverPhoto ? styles.overPhoto : styles.inline}>
      {isEdited && (
        <Text color={color} variant="caption">
          {t("chat.edited")}
        </Text>
      )}
      <Text color={color} variant="caption">
        {formatTime(createdAt)}
      </Text>
      {status !== "received" && (
        <View accessible aria-label={t(`chat.statuses.${status}`)} role="img">
          <Icon color={color} icon={STATUS_ICONS[status]} size={14} />
        </View>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    inline: { marginLeft: "auto" },
    overPhoto: {
      backgroundColor: colors.overlay,
      borderRadius: radii.pill,
      bottom: spacing.sm,
      paddingHorizontal: spacing.sm,
      pointerEvents: "none",
      position: "absolute",
      right: spacing.sm,
    },
  }),
);
