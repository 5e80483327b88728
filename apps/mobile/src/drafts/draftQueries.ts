import { useIsMutating, useQuery, useQueryClient } from "@tanstack/react-query";

import { unwrapData } from "../api";
import { useCacheMessage } from "../chat";
import { useApi, useOnlineMutation } from "../state";
import { cacheDraft, getDraftQueryKey, updateCachedDraft } from "./draftCache";

// Covers a `draft.ready` event that is lost while the socket is down.
const POLL_INTERVAL_MS = 5_000;

export function useCurrentDraft(conversationId: string) {
  const api = useApi();
  const queryKey = getDraftQueryKey(conversationId);
  const { data: draft } = useQuery({
    meta: { persist: true },
    async queryFn({ signal }) {
      const params = { path: { conversation_id: conversationId } };
      const request = api.GET("/conversations/{conversation_id}/draft", { params, signal });
      return (await unwrapData(request)).draft;
    },
    queryKey,
    refetchInterval: ({ state }) => state.data?.status === "generating" && POLL_INTERVAL_MS,
    // The server repeats the price check if a product was edited while the draft waited.
    refetchOnMount: "always",
  });
  const isRequesting = useIsMutating({ mutationKey: queryKey }) > 0;
  return { draft, isGenerating: isRequesting || draft?.status === "generating" };
}

export function useRequestDraft(conversationId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useOnlineMutation({
    mutationFn: (productId: string | null) =>
      unwrapData(
        api.POST("/conversations/{conversation_id}/draft", {
          body: { productId },
          params: { path: { conversation_id: conversationId } },
        }),
      ),
    mutationKey: getDraftQueryKey(conversationId),
    onSuccess: (draft) => cacheDraft(queryClient, draft),
  });
}

export function useSendDraft(conversationId: string, onSent?: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  const cacheMessage = useCacheMessage();
  return useOnlineMutation({
    mutationFn: ({ id, text }: { id: string; text: string }) =>
      unwrapData(
        api.POST("/drafts/{draft_id}/send", {
          // The message reuses the draft's id, so a retry after a lost response is idempotent.
          body: { messageId: id, text },
          params: { path: { draft_id: id } },
        }),
      ),
    onError() {
      queryClient.invalidateQueries({ queryKey: getDraftQueryKey(conversationId) });
    },
    onSuccess({ message, ...draft }) {
      cacheMessage(message);
      cacheDraft(queryClient, draft);
      onSent?.();
    },
  });
}

export function useRejectDraft() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useOnlineMutation({
    mutationFn: (id: string) =>
      unwrapData(api.POST("/drafts/{draft_id}/reject", { params: { path: { draft_id: id } } })),
    onSuccess: ({ conversationId, id }) =>
      updateCachedDraft(queryClient, conversationId, (draft) => (draft.id === id ? null : draft)),
  });
}
