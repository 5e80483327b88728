import type { InfiniteData } from "@tanstack/react-query";

import type { MessagePage, MessageResponse } from "../../protocol";

/** The loaded pages of one conversation, newest message first. */
export type MessageHistory = InfiniteData<MessagePage>;

function compareNewestFirst(left: MessageResponse, right: MessageResponse): number {
  return Date.parse(right.createdAt) - Date.parse(left.createdAt) || right.sequence - left.sequence;
}

function isWithinPage(page: MessagePage, message: MessageResponse): boolean {
  const oldestMessage = page.items.at(-1);
  return !page.nextCursor || !oldestMessage || compareNewestFirst(message, oldestMessage) <= 0;
}

/**
 * Inserts `message`, or replaces an older version of it. A message older than the loaded pages is
 * ignored, because it would appear twice once its own page loads.
 */
export function mergeMessage(history: MessageHistory, message: MessageResponse): MessageHistory {
  const targetPage = history.pages.find((page) => isWithinPage(page, message));
  const storedMessage = targetPage?.items.find(({ id }) => id === message.id);
  if (!targetPage || (storedMessage && storedMessage.version >= message.version)) {
    return history;
  }
  const items = [message, ...targetPage.items.filter((item) => item !== storedMessage)].sort(
    compareNewestFirst,
  );
  return {
    ...history,
    pages: history.pages.map((page) => (page === targetPage ? { ...page, items } : page)),
  };
}
