import ChevronDown from "lucide-react-native/icons/chevron-down";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, FlatList, StyleSheet, View } from "react-native";

import { Banner, EmptyState, IconButton, radii, spacing, useTheme } from "../../design";
import { PlaybackProvider } from "../../media";
import type { ConversationResponse } from "../../protocol";
import { QueryFallback } from "../../state";
import { useChatMessages } from "../useChatMessages";
import { MessageRow } from "./MessageRow";
import { buildMessageRows, type MessageRowData } from "./messageRows";
import { useMessageJump } from "./useMessageJump";
import { useReadReceipt } from "./useReadReceipt";

/** Within this distance of the newest message, the list follows new messages. */
const AUTOSCROLL_THRESHOLD = 120;

interface MessageListProps {
  conversation: ConversationResponse;
  /** A message to scroll to, such as a search result. */
  initialMessageId?: string;
}

export function MessageList({ conversation, initialMessageId }: MessageListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useRef<FlatList<MessageRowData>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const { messages, query } = useChatMessages(conversation.id);
  const rows = useMemo(() => buildMessageRows(messages), [messages]);
  useReadReceipt(conversation.id, conversation.unreadCount > 0, query);

  // Fetching the next page would cancel a pending refetch, or hide a failed one.
  const canLoadOlder = query.hasNextPage && query.fetchStatus === "idle" && !query.isStale;
  const loadOlderMessages = canLoadOlder ? query.fetchNextPage : undefined;
  const jump = useMessageJump({ initialMessageId, listRef, loadOlderMessages, rows });

  const sendingMessageId = messages[0]?.status === "sending" ? messages[0].id : null;
  useEffect(() => {
    if (sendingMessageId !== null) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [sendingMessageId]);

  if (rows.length === 0) {
    return (
      <View style={styles.container}>
        {query.data ? (
          <EmptyState icon={MessageCircle} title={t("chat.empty")} />
        ) : (
          <QueryFallback query={query} />
        )}
      </View>
    );
  }

  const spinner = (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={colors.accent}
      style={styles.spinner}
    />
  );
  const isLoadingNewer =
    query.isRefetching && !messages.some(({ id }) => id === conversation.lastMessageId);

  return (
    <View style={styles.container}>
      {query.isError && !query.isFetching && (
        <Banner
          actionLabel={t("common.retry")}
          message={t("chat.loadFailed")}
          onAction={() => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch())}
          tone="warning"
        />
      )}
      <PlaybackProvider>
        <FlatList
          contentContainerStyle={styles.content}
          data={rows}
          initialNumToRender={15}
          inverted
          keyboardShouldPersistTaps="handled"
          keyExtractor={(row) => row.messages[0].id}
          ListFooterComponent={query.isFetchingNextPage ? spinner : null}
          ListHeaderComponent={isLoadingNewer ? spinner : null}
          maintainVisibleContentPosition={{
            autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
            minIndexForVisible: 0,
          }}
          onEndReached={loadOlderMessages && (() => loadOlderMessages())}
          onScroll={({ nativeEvent }) =>
            setIsScrolledBack(nativeEvent.contentOffset.y > AUTOSCROLL_THRESHOLD)
          }
          onScrollToIndexFailed={jump.scrollToEstimatedOffset}
          ref={listRef}
          // Clipping removes the row that maintainVisibleContentPosition tracks.
          removeClippedSubviews={false}
          renderItem={({ index, item }) => (
            <MessageRow
              {...item}
              isHighlighted={index === jump.highlightedIndex}
              onQuotePress={jump.jumpToMessage}
            />
          )}
          windowSize={9}
        />
      </PlaybackProvider>
      {isScrolledBack && (
        <IconButton
          icon={ChevronDown}
          label={t("chat.scrollToLatest")}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          style={styles.scrollButton}
          variant="secondary"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" },
  content: { paddingVertical: spacing.xs },
  scrollButton: {
    borderRadius: radii.pill,
    bottom: spacing.sm,
    position: "absolute",
    right: spacing.md,
  },
  spinner: { padding: spacing.md },
});
