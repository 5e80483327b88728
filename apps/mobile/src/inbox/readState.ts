import { useMutation, useQueryClient } from "@tanstack/react-query";

import { isTransientError, unwrapData } from "../api";
import { useApi, useOnlineMutation } from "../state";
import { cacheConversation } from "./conversationCache";

const MAX_READ_RETRIES = 3;

function useMarkReadOptions(conversationId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return {
    async mutationFn(lastReadMessageId: string) {
      const params = { path: { conversation_id: conversationId } };
      const call = api.POST("/conversations/{conversation_id}/read", {
        body: { lastReadMessageId },
        params,
      });
      cacheConversation(queryClient, await unwrapData(call));
    },
  };
}

/** Reports, without any message, what the seller has seen. Offline, it waits for the network. */
export function useMarkRead(conversationId: string): (lastReadMessageId: string) => void {
  return useMutation({
    ...useMarkReadOptions(conversationId),
    networkMode: "online",
    retry: (failureCount, error) => failureCount < MAX_READ_RETRIES && isTransientError(error),
  }).mutate;
}

/** The seller's own "Mark as read" action, which reports a failure. */
export function useMarkReadAction(conversationId: string) {
  return useOnlineMutation(useMarkReadOptions(conversationId));
}

export function useMarkUnread(conversationId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useOnlineMutation({
    async mutationFn() {
      const params = { path: { conversation_id: conversationId } };
      cacheConversation(
        queryClient,
        await unwrapData(api.POST("/conversations/{conversation_id}/unread", { params })),
      );
    },
  });
}
