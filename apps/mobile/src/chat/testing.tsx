import { screen } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { InboxListener } from "../inbox";
import { CatalogueProviders, createProductPage } from "../products/testing";
import type { MessagePage, MessageResponse } from "../protocol";
import { ConversationScreen } from "../screens/ConversationScreen";
import {
  createConversation,
  createConversationPage,
  createPage,
  type FakeRequest,
  fillField,
  pressButton,
  type RenderOptions,
  renderScreen,
} from "../testing";
import { ChatProvider } from "./ChatProvider";

export const LIST_MESSAGES_ROUTE = "GET /conversations/{conversation_id}/messages";
export const SEND_MESSAGE_ROUTE = "POST /conversations/{conversation_id}/messages";

export function createMessage(overrides: Partial<MessageResponse> = {}): MessageResponse {
  const sequence = overrides.sequence ?? 1;
  return {
    byteSize: null,
    contact: null,
    conversationId: "conversation-1",
    createdAt: "2026-06-01T03:00:00Z",
    direction: "in",
    durationSec: null,
    externalId: null,
    failureReason: null,
    fileName: null,
    fromDraftId: null,
    height: null,
    id: `message-${sequence}`,
    isDeleted: false,
    isEdited: false,
    kind: "text",
    link: null,
    location: null,
    mediaId: null,
    mediaStatus: null,
    mediaUrl: null,
    quotedMessage: null,
    sequence,
    status: overrides.direction === "out" ? "sent" : "received",
    text: overrides.kind ? null : "How much is the silk scarf?",
    thumbnailUrl: null,
    version: 0,
    width: null,
    ...overrides,
  };
}

export function createMediaMessage(overrides: Partial<MessageResponse> = {}): MessageResponse {
  const baseUrl = `https://media.test/${overrides.sequence ?? 1}`;
  return createMessage({
    kind: "image",
    mediaStatus: "ready",
    mediaUrl: `${baseUrl}/original`,
    thumbnailUrl: `${baseUrl}/thumbnail`,
    ...overrides,
  });
}

export function createMessagePage(
  items: MessageResponse[],
  nextCursor: string | null = null,
): MessagePage {
  return { items, nextCursor, syncCursor: "sync-1" };
}

export function acceptMessage({ body }: Pick<FakeRequest, "body">): MessageResponse {
  return createMessage({ direction: "out", sequence: 100, status: "sending", ...body });
}

interface ConversationOptions extends RenderOptions {
  conversation?: Parameters<typeof createConversation>[0];
  /** Newest first. */
  messages?: MessageResponse[];
}

function ConversationProviders({ children }: { children: ReactNode }) {
  return (
    <CatalogueProviders>
      <ChatProvider>
        <InboxListener />
        {children}
      </ChatProvider>
    </CatalogueProviders>
  );
}

export async function renderConversation({
  messages = [createMessage()],
  ...options
}: ConversationOptions = {}) {
  const conversation = createConversation(options.conversation);
  const result = await renderScreen(ConversationScreen, {
    params: { conversationId: conversation.id },
    wrapper: ConversationProviders,
    ...options,
    routes: {
      "GET /conversations": createConversationPage([]),
      "GET /conversations/{conversation_id}": conversation,
      "GET /products": createProductPage([]),
      "GET /saved-replies": createPage([]),
      "POST /media": ({ body }) => ({ id: body.id, url: "https://media.test/upload/original" }),
      [LIST_MESSAGES_ROUTE]: createMessagePage(messages),
      [SEND_MESSAGE_ROUTE]: acceptMessage,
      ...options.routes,
    },
  });
  await screen.findAllByText(/^\d\d:\d\d$/);
  return result;
}

export async function sendText(text: string): Promise<void> {
  await fillField("Message", text);
  await pressButton("Send");
}
