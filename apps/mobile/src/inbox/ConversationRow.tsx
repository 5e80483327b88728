import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { Badge, Column, CountBadge, createThemedStyles, Row, spacing, Text } from "../design";
import { formatListTime } from "../i18n";
import type { ConversationResponse } from "../protocol";
import { CustomerAvatar } from "./CustomerAvatar";
import { formatSnippet, getRowNotice } from "./rowContent";

interface ConversationRowProps {
  conversation: ConversationResponse;
  now: number;
  onLongPress: (conversation: ConversationResponse) => void;
  onPress: (conversationId: string) => void;
}

function ConversationRowView({ conversation, now, onLongPress, onPress }: ConversationRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { channelType, customer, unreadCount } = conversation;
  const isUnread = unreadCount > 0;
  const time = formatListTime(t, conversation.lastMessageAt, now);
  const notice = getRowNotice(t, conversation, now);
  const snippet = formatSnippet(t, {
    direction: conversation.lastMessageDirection,
    kind: conversation.lastMessageKind,
    snippet: conversation.lastSnippet,
  });
  const labelParts = [
    customer.name,
    isUnread && t("inbox.unreadCount", { unreadCount }),
    notice?.label,
    snippet,
    t(`inbox.filters.${channelType}`),
    time,
  ];

  return (
    <Pressable
      accessibilityActions={[{ label: t("inbox.moreActions"), name: "longpress" }]}
      aria-label={labelParts.filter(Boolean).join(", ")}
      onAccessibilityAction={() => onLongPress(conversation)}
      onLongPress={() => onLongPress(conversation)}
      onPress={() => onPress(conversation.id)}
      role="button"
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <CustomerAvatar conversation={conversation} />
      <Column flex={1}>
        <Row>
          <Text numberOfLines={1} style={styles.fill} weight={isUnread ? "bold" : "semibold"}>
            {customer.name}
          </Text>
          <Text color={isUnread ? "accent" : "textMuted"} variant="caption">
            {time}
          </Text>
        </Row>
        <Row>
          <Text
            color={isUnread ? "text" : "textMuted"}
            numberOfLines={1}
            style={styles.fill}
            variant="secondary"
          >
            {snippet}
          </Text>
          {isUnread && <CountBadge count={unreadCount} />}
        </Row>
        {notice && <Badge {...notice} style={styles.notice} />}
      </Column>
    </Pressable>
  );
}

export const ConversationRow = memo(ConversationRowView);

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    fill: { flex: 1 },
    notice: { marginTop: spacing.xs },
    pressed: { backgroundColor: colors.pressed },
    row: {
      alignItems: "flex-start",
      flexDirection: "row",
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
  }),
);
