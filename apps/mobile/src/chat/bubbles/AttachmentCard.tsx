import { Pressable, StyleSheet, View } from "react-native";

import { createThemedStyles, Icon, radii, spacing, Text } from "../../design";
import type { ChatMessage } from "../chatMessage";
import { BUBBLE_COLORS } from "./bubbleColors";
import type { Attachment } from "./describeAttachment";
import { useOpenUrl } from "./useOpenUrl";

interface AttachmentCardProps {
  attachment: Attachment;
  direction: ChatMessage["direction"];
  onCopy: (text: string) => void;
}

export function AttachmentCard({ attachment, direction, onCopy }: AttachmentCardProps) {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const { copyText, icon, subtitle, title, url } = attachment;
  const content = (
    <>
      <View style={styles.iconFrame}>
        <Icon color={url ? "accent" : "textMuted"} icon={icon} />
      </View>
      <View style={styles.body}>
        <Text color={BUBBLE_COLORS[direction].text} numberOfLines={2} variant="label">
          {title}
        </Text>
        {!!subtitle && (
          <Text color={BUBBLE_COLORS[direction].muted} numberOfLines={2} variant="caption">
            {subtitle}
          </Text>
        )}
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
    body: { flexShrink: 1 },
    card: {
      alignItems: "center",
      flexDirection: "row",
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingTop: spacing.md,
    },
    iconFrame: {
      backgroundColor: colors.accentSoft,
      borderRadius: radii.pill,
      padding: spacing.md,
    },
    pressed: { opacity: 0.7 },
  }),
);
