import { QueryClient } from "@tanstack/react-query";

import type { DraftResponse } from "../protocol";
import { cacheDraft, getDraftQueryKey } from "./draftCache";
import { createDraft } from "./testing";

function cacheDrafts(...drafts: DraftResponse[]) {
  const queryClient = new QueryClient();
  drafts.forEach((draft) => cacheDraft(queryClient, draft));
  return queryClient.getQueryData(getDraftQueryKey("conversation-1"));
}

test("a late response does not undo draft.ready", () => {
  const cached = cacheDrafts(createDraft(), createDraft({ status: "generating" }));

  expect(cached).toMatchObject({ status: "proposed" });
});

test("an earlier draft does not replace a later one", () => {
  const laterDraft = createDraft({ createdAt: "2026-06-01T03:01:00Z", id: "draft-2" });

  expect(cacheDrafts(laterDraft, createDraft())).toMatchObject({ id: "draft-2" });
});
