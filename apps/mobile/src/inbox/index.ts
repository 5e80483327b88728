export { InboxListener } from "./InboxListener";
export { useConversation, useUnreadBadge } from "./queries";
export { useMarkRead, useMarkUnread } from "./readState";
