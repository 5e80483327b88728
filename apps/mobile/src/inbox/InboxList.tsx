import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef, ListRenderItem } from "@shopify/flash-list";
import { useQueryClient } from "@tanstack/react-query";
import { type ReactElement, useCallback, useRef, useState } from "react";

import { List } from "../design";
import type { ConversationResponse } from "../protocol";
import { getPaginationProps, QueryFallback, useNow, usePullToRefresh } from "../state";
import { ConversationActionsSheet } from "./ConversationActionsSheet";
import { reloadList } from "./conversationCache";
import type { InboxFilter } from "./conversationList";
import { ConversationRow } from "./ConversationRow";
import { useConversations } from "./queries";

interface InboxListProps {
  emptyState: ReactElement;
  filter: InboxFilter;
  onOpenConversation: (conversationId: string) => void;
}

export function InboxList({ emptyState, filter, onOpenConversation }: InboxListProps) {
  const queryClient = useQueryClient();
  const conversations = useConversations(filter);
  const now = useNow();
  const pullToRefresh = usePullToRefresh(() => reloadList(queryClient, filter));
  const [selectedConversation, setSelectedConversation] = useState<ConversationResponse | null>(
    null,
  );
  const listRef = useRef<FlashListRef<ConversationResponse>>(null);
  useScrollToTop(listRef);

  const renderRow = useCallback<ListRenderItem<ConversationResponse>>(
    ({ item }) => (
      <ConversationRow
        conversation={item}
        now={now}
        onLongPress={setSelectedConversation}
        onPress={onOpenConversation}
      />
    ),
    [now, onOpenConversation],
  );

  if (conversations.data === undefined) {
    return <QueryFallback query={conversations} />;
  }
  return (
    <>
      <List
        {...pullToRefresh}
        {...getPaginationProps(conversations)}
        data={conversations.data}
        ListEmptyComponent={emptyState}
        ref={listRef}
        renderItem={renderRow}
      />
      {selectedConversation && (
        <ConversationActionsSheet
          conversation={selectedConversation}
          onClose={() => setSelectedConversation(null)}
        />
      )}
    </>
  );
}
