import { useQueryClient } from "@tanstack/react-query";

import type { MessageResponse } from "../../protocol";
import { useApi, useCatchUp, useRealtimeEvent } from "../../state";
import type { Outbox } from "../outbox/createOutbox";
import { cacheMessage, invalidateClosedHistories } from "./historyCache";
import { prefetchHistory, prefetchRecentHistories } from "./prefetch";

/** Keeps the cached messages of every conversation up to date. */
export function useMessageEvents(outbox: Outbox): void {
  const api = useApi();
  const queryClient = useQueryClient();

  function applyMessage(message: MessageResponse) {
    cacheMessage(queryClient, message);
    outbox.removeEntry(message.id);
  }

  useRealtimeEvent("message.new", (message) => {
    applyMessage(message);
    void prefetchHistory(queryClient, api, message.conversationId, message.id);
  });
  useRealtimeEvent("message.status", applyMessage);
  useRealtimeEvent("message.updated", applyMessage);
  useCatchUp(async () => {
    await invalidateClosedHistories(queryClient);
    await prefetchRecentHistories(queryClient, api);
  });
}
