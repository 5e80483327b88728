export type { InboxFilter } from "./conversationList";
export { CustomerAvatar } from "./CustomerAvatar";
export { InboxEmptyState } from "./InboxEmptyState";
export { InboxFilterBar } from "./InboxFilterBar";
export { InboxList } from "./InboxList";
export { InboxListener } from "./InboxListener";
export { useConversation, useConversations, useUnreadBadge } from "./queries";
export { useMarkRead, useMarkUnread } from "./readState";
export { formatSnippet } from "./rowContent";
