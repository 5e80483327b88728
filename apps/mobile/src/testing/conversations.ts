import type { ConversationPage, ConversationResponse } from "../protocol";

type ConversationOverrides = Partial<ConversationResponse> & { customerName?: string };

export function createConversation({
  customerName = "Sokha",
  ...overrides
}: ConversationOverrides = {}): ConversationResponse {
  return {
    channelId: "channel-1",
    channelStatus: "connected",
    channelType: "telegram",
    customer: { avatarUrl: null, id: "customer-1", name: customerName, phone: null },
    customerId: "customer-1",
    id: "conversation-1",
    isBlocked: false,
    isLastMessageFailed: false,
    lastInboundAt: "2026-06-01T03:00:00Z",
    lastMessageAt: "2026-06-01T03:00:00Z",
    lastMessageDirection: "in",
    lastMessageId: "message-1",
    lastMessageKind: "text",
    lastSnippet: "How much is the silk scarf?",
    maxTextLength: 4096,
    needsReply: true,
    replyWindowEndsAt: null,
    shopId: "shop-1",
    unreadCount: 0,
    version: 1,
    ...overrides,
  };
}

export function createConversationPage(
  items: ConversationResponse[],
  overrides: Partial<ConversationPage> = {},
): ConversationPage {
  return { items, nextCursor: null, syncCursor: "sync-1", ...overrides };
}

/** `count` conversations, one minute apart and newest first, as loaded pages of 50. */
export function createLoadedInbox(count: number) {
  const pageSize = 50;
  const conversations = Array.from({ length: count }, (_, index) =>
    createConversation({
      customerName: `Customer ${index}`,
      id: `conversation-${index}`,
      lastMessageAt: new Date(Date.parse("2026-06-01T03:00:00Z") - index * 60_000).toISOString(),
      lastSnippet: "ក".repeat(80),
    }),
  );
  const offsets = Array.from({ length: count / pageSize }, (_, index) => index * pageSize);
  return {
    pageParams: offsets.map((offset) => (offset === 0 ? null : String(offset))),
    pages: offsets.map((offset) =>
      createConversationPage(conversations.slice(offset, offset + pageSize), {
        nextCursor: offset + pageSize < count ? String(offset + pageSize) : null,
      }),
    ),
  };
}
