import { useQueryClient } from "@tanstack/react-query";

import { useCatchUp, useRealtimeEvent } from "../state";
import { DRAFTS_KEY, storeDraft, updateDraft } from "./draftCache";

/** Keeps the cached drafts current while their conversations are not on screen too. */
export function DraftsListener() {
  const queryClient = useQueryClient();

  useRealtimeEvent("draft.ready", (draft) => storeDraft(queryClient, draft));

  useRealtimeEvent("message.new", (message) =>
    updateDraft(queryClient, message.conversationId, (draft) => {
      if (message.fromDraftId === draft.id) {
        return null;
      }
      const isNewerQuestion = message.direction === "in" && message.id !== draft.forMessageId;
      return isNewerQuestion ? { ...draft, isOutdated: true } : draft;
    }),
  );

  useCatchUp(() => queryClient.invalidateQueries({ queryKey: DRAFTS_KEY }, { throwOnError: true }));

  return null;
}
