import { QueryClient } from "@tanstack/react-query";

import type { DraftResponse } from "../protocol";
import { getDraftKey, storeDraft } from "./draftCache";
import { createDraft } from "./testing";

function storeDrafts(...drafts: DraftResponse[]) {
  const queryClient = new QueryClient();
  drafts.forEach((draft) => storeDraft(queryClient, draft));
  return queryClient.getQueryData(getDraftKey("conversation-1"));
}

test("a late response does not undo draft.ready", () => {
  const cached = storeDrafts(createDraft(), createDraft({ status: "generating" }));

  expect(cached).toMatchObject({ status: "proposed" });
});

test("an earlier draft does not replace a later one", () => {
  const laterDraft = createDraft({ createdAt: "2026-06-01T03:01:00Z", id: "draft-2" });

  expect(storeDrafts(laterDraft, createDraft())).toMatchObject({ id: "draft-2" });
});
