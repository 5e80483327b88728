import type { ReactNode } from "react";

import { ChatProvider } from "../chat";
import { createMessage } from "../chat/testing";
import { CatalogueProviders, createProduct, createProductPage } from "../products/testing";
import type { ConversationResponse, DraftResponse } from "../protocol";
import { createConversation, type RenderOptions, renderWithProviders } from "../testing";
import { DraftButton } from "./DraftButton";
import { DraftCard } from "./DraftCard";
import { DraftsListener } from "./DraftsListener";

export const CURRENT_ROUTE = "GET /conversations/{conversation_id}/draft";
export const REQUEST_ROUTE = "POST /conversations/{conversation_id}/draft";
export const SEND_DRAFT_ROUTE = "POST /drafts/{draft_id}/send";
const REJECT_ROUTE = "POST /drafts/{draft_id}/reject";

interface DraftCardOptions extends RenderOptions {
  conversation?: ConversationResponse;
  draft?: DraftResponse | null;
  isLocked?: boolean;
}

export function createDraft(overrides: Partial<DraftResponse> = {}): DraftResponse {
  return {
    conversationId: "conversation-1",
    createdAt: "2026-06-01T03:00:00Z",
    forMessageId: "message-1",
    id: "draft-1",
    isOutdated: false,
    needsProduct: false,
    productId: null,
    status: "proposed",
    text: "Silk scarf is $10.80.",
    unverifiedAmounts: [],
    ...overrides,
  };
}

function DraftProviders({ children }: { children: ReactNode }) {
  return (
    <CatalogueProviders>
      <DraftsListener />
      <ChatProvider>{children}</ChatProvider>
    </CatalogueProviders>
  );
}

export function renderDraftCard({
  conversation = createConversation(),
  draft = createDraft(),
  isLocked = false,
  routes,
  ...options
}: DraftCardOptions = {}) {
  const message = createMessage({ direction: "out" });
  return renderWithProviders(
    <>
      <DraftCard conversation={conversation} isLocked={isLocked} />
      <DraftButton conversationId={conversation.id} />
    </>,
    {
      ...options,
      routes: {
        [CURRENT_ROUTE]: { draft },
        [REJECT_ROUTE]: createDraft({ status: "rejected" }),
        [REQUEST_ROUTE]: createDraft({ id: "draft-2", status: "generating", text: "" }),
        [SEND_DRAFT_ROUTE]: { ...createDraft({ status: "sent" }), message },
        "GET /products": createProductPage([createProduct({ name: "Hat" })]),
        ...routes,
      },
      wrapper: DraftProviders,
    },
  );
}
