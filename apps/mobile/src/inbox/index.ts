export type { InboxFilter } from "./conversationList";
export { CustomerAvatar } from "./CustomerAvatar";
export { InboxEmptyState } from "./InboxEmptyState";
export { InboxFilterBar } from "./InboxFilterBar";
export { InboxList } from "./InboxList";
export { InboxListener } from "./InboxListener";
export { useConversation, useConversations, useUnreadBadge } from "./queries";
export { useMarkRead } from "./readState";
export { CLOSING_WINDOW_MS, formatSnippet } from "./rowContent";
