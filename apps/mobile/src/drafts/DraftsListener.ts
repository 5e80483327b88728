import { useQueryClient } from "@tanstack/react-query";

import { useCatchUp, useRealtimeEvent } from "../state";
import { cacheDraft, DRAFT_QUERY_KEY, updateCachedDraft } from "./draftCache";

/** Keeps the cached drafts current while their conversations are not on screen too. */
export function DraftsListener() {
  const queryClient = useQueryClient();

  useRealtimeEvent("draft.ready", (draft) => cacheDraft(queryClient, draft));

  useRealtimeEvent("message.new", (message) =>
    updateCachedDraft(queryClient, message.conversationId, (draft) => {
      if (message.fromDraftId === draft.id) {
        return null;
      }
      const isNewerInbound = message.direction === "in" && message.id !== draft.forMessageId;
      return isNewerInbound ? { ...draft, isOutdated: true } : draft;
    }),
  );

  useCatchUp(() =>
    queryClient.invalidateQueries({ queryKey: DRAFT_QUERY_KEY }, { throwOnError: true }),
  );

  return null;
}
