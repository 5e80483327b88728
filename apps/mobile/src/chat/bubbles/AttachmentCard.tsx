import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { createThemedStyles, Icon, radii, Row, spacing, Text } from "../../design";
import { useOpenUrl } from "../../state";
import type { ChatMessage } from "../chatMessage";
import { BUBBLE_COLORS } from "./bubbleColors";
import type { Attachment } from "./describeAttachment";

interface AttachmentCardProps {
  attachment: Attachment;
  direction: ChatMessage["direction"];
  onCopy: (text: string) => void;
  /** Rendered opposite the subtitle. */
  trailing: ReactNode;
}

export function AttachmentCard({ attachment, direction, onCopy, trailing }: AttachmentCardProps) {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const { copyText, icon, subtitle, title, url } = attachment;
  const content = (
    <>
      <View style={styles.iconFrame}>
        <Icon color={url ? "accent" : "textMuted"} icon={icon} size={24} />
      </View>
      <View style={styles.body}>
        <Text color={BUBBLE_COLORS[direction].text} numberOfLines={2} variant="label">
          {title}
        </Text>
        <Row align="flex-end">
          {!!subtitle && (
            <Text
              color={BUBBLE_COLORS[direction].muted}
              numberOfLines={2}
              style={styles.subtitle}
              variant="caption"
            >
              {subtitle}
            </Text>
          )}
          {trailing}
        </Row>
      </View>
    </>
  );
  if (!url) {
    return <View style={styles.card}>{content}</View>;
  }
  return (
    <Pressable
      onLongPress={copyText ? () => onCopy(copyText) : undefined}
      onPress={() => openUrl(url)}
      role="link"
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    body: { flex: 1 },
    card: {
      alignItems: "center",
      flexDirection: "row",
      gap: spacing.md,
      padding: spacing.sm,
      paddingRight: spacing.md,
    },
    iconFrame: {
      backgroundColor: colors.accentSoft,
      borderRadius: radii.pill,
      padding: spacing.md,
    },
    pressed: { opacity: 0.7 },
    subtitle: { flex: 1 },
  }),
);
