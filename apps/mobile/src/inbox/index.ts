export { InboxListener } from "./InboxListener";
export { useConversation, useConversations, useUnreadBadge } from "./queries";
export { useMarkRead, useMarkUnread } from "./readState";
