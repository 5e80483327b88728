import type { QueryClient } from "@tanstack/react-query";

import type { DraftResponse } from "../protocol";
import { updateQueryData } from "../state";

export const DRAFT_QUERY_KEY = ["currentDraft"];

// A draft's status only ever moves to a later stage.
const STATUS_STAGES: Record<DraftResponse["status"], number> = {
  generating: 0,
  proposed: 1,
  failed: 1,
  sent: 2,
  edited_sent: 2,
  rejected: 2,
};

export function getDraftQueryKey(conversationId: string) {
  return [...DRAFT_QUERY_KEY, conversationId];
}

function isNewer(draft: DraftResponse, other: DraftResponse): boolean {
  return draft.id === other.id
    ? STATUS_STAGES[draft.status] > STATUS_STAGES[other.status]
    : Date.parse(draft.createdAt) > Date.parse(other.createdAt);
}

/** Keeps a newer cached draft, because `draft.ready` can arrive before the request's response. */
export function cacheDraft(queryClient: QueryClient, draft: DraftResponse): void {
  const queryKey = getDraftQueryKey(draft.conversationId);
  if (queryClient.getQueryData(queryKey) === undefined) {
    queryClient.setQueryData(queryKey, draft);
  }
  updateQueryData<DraftResponse | null>(queryClient, queryKey, (cached) =>
    cached && isNewer(cached, draft) ? cached : draft,
  );
}

export function updateCachedDraft(
  queryClient: QueryClient,
  conversationId: string,
  update: (draft: DraftResponse) => DraftResponse | null,
): void {
  updateQueryData<DraftResponse | null>(
    queryClient,
    getDraftQueryKey(conversationId),
    (cached) => cached && update(cached),
  );
}
