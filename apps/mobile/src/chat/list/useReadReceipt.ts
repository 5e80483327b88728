import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useMarkRead } from "../../inbox";
import { useIsForeground } from "../../state";
import type { HistoryQuery } from "../history/useMessageHistory";

/** Marks the conversation as read once the seller can see its current messages. */
export function useReadReceipt(conversationId: string, hasUnread: boolean, query: HistoryQuery) {
  const markRead = useEffectEvent(useMarkRead(conversationId));
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  // Until its refetch succeeds, a cached history can lack some of the unread messages.
  const isCurrent = query.fetchStatus === "idle" && !query.isStale;
  const shouldMarkRead = hasUnread && isCurrent && isFocused && isForeground;
  const newestMessageId = query.data?.pages[0]?.items[0]?.id;

  useEffect(() => {
    if (shouldMarkRead && newestMessageId !== undefined) {
      markRead(newestMessageId);
    }
  }, [newestMessageId, shouldMarkRead]);
}
