import type { SavedReplyResponse } from "../protocol";

export function createSavedReply(overrides: Partial<SavedReplyResponse> = {}): SavedReplyResponse {
  return {
    id: "reply-1",
    kind: "text",
    media: null,
    text: "Delivery in Phnom Penh is $1.50.",
    title: "Delivery fee",
    ...overrides,
  };
}
