import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { Avatar, spacing, Text, TOUCH_TARGET_SIZE } from "../design";
import type { ConversationResponse } from "../protocol";

/** The width of the header's two buttons. A native header does not shrink a custom title. */
const HEADER_BUTTONS_WIDTH = 176;

interface ConversationTitleProps {
  conversation: ConversationResponse;
  onPress: () => void;
}

export function ConversationTitle({ conversation, onPress }: ConversationTitleProps) {
  const { t } = useTranslation();
  const maxWidth = useSafeAreaFrame().width - HEADER_BUTTONS_WIDTH;
  const { avatarUrl, name } = conversation.customer;
  return (
    <Pressable
      aria-label={t("chat.customerDetails", { name })}
      onPress={onPress}
      role="button"
      style={({ pressed }) => [styles.title, { maxWidth }, pressed && styles.pressed]}
    >
      <Avatar name={name} size={36} uri={avatarUrl} />
      <View style={styles.names}>
        <Text maxFontSizeMultiplier={1.2} numberOfLines={1} variant="title">
          {name}
        </Text>
        <Text
          color="textMuted"
          maxFontSizeMultiplier={1.2}
          style={styles.channel}
          variant="caption"
        >
          {t(`channels.types.${conversation.channelType}`)}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  channel: { marginTop: -spacing.xs },
  names: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
  title: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
});
