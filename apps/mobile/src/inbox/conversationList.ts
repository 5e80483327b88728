import type { InfiniteData } from "@tanstack/react-query";

import type { ConversationPage, ConversationResponse } from "../protocol";

export const INBOX_FILTERS = ["all", "unread", "needs_reply", "messenger", "telegram"] as const;

export type InboxFilter = (typeof INBOX_FILTERS)[number];
export type ConversationList = InfiniteData<ConversationPage>;

function matchesFilter(conversation: ConversationResponse, filter: InboxFilter): boolean {
  switch (filter) {
    case "all":
      return true;
    case "unread":
      return conversation.unreadCount > 0;
    case "needs_reply":
      return conversation.needsReply && conversation.channelStatus !== "disconnected";
    default:
      return conversation.channelType === filter;
  }
}

export function listConversations(list: ConversationList): ConversationResponse[] {
  const rows: ConversationResponse[] = [];
  // concat copies whole pages, whereas flatMap visits every row.
  return rows.concat(...list.pages.map((page) => page.items));
}

// Pages are immutable, so each is indexed once, and a lookup costs one step per page, not per row.
const pageIndexes = new WeakMap<ConversationPage, Map<string, ConversationResponse>>();

function getPageIndex(page: ConversationPage): Map<string, ConversationResponse> {
  let index = pageIndexes.get(page);
  if (index === undefined) {
    index = new Map(page.items.map((item) => [item.id, item]));
    pageIndexes.set(page, index);
  }
  return index;
}

export function findConversation(
  list: ConversationList,
  conversationId: string,
): ConversationResponse | undefined {
  return list.pages
    .map(getPageIndex)
    .find((index) => index.has(conversationId))
    ?.get(conversationId);
}

/**
 * Returns a copy of `page` that takes over its index. The first page grows with each row that moves
 * to the top, so rebuilding its index would make every update slower than the last.
 */
function replacePageRow(
  page: ConversationPage,
  row: ConversationResponse,
  replacements: ConversationResponse[],
): ConversationPage {
  const updatedPage = { ...page, items: page.items.slice() };
  updatedPage.items.splice(page.items.indexOf(row), 1, ...replacements);

  const index = getPageIndex(page);
  index.delete(row.id);
  replacements.forEach((replacement) => index.set(replacement.id, replacement));
  pageIndexes.delete(page);
  pageIndexes.set(updatedPage, index);
  return updatedPage;
}

function replaceRow(
  pages: ConversationPage[],
  row: ConversationResponse,
  replacements: ConversationResponse[],
): ConversationPage[] {
  return pages.map((page) =>
    getPageIndex(page).get(row.id) === row ? replacePageRow(page, row, replacements) : page,
  );
}

function insertRow(pages: ConversationPage[], row: ConversationResponse): ConversationPage[] {
  const time = Date.parse(row.lastMessageAt);
  const isOlder = (item: ConversationResponse) => Date.parse(item.lastMessageAt) <= time;
  const nextRow = pages.find((page) => page.items.some(isOlder))?.items.find(isOlder);
  if (nextRow) {
    return replaceRow(pages, nextRow, [row, nextRow]);
  }
  // Unless the last page is loaded, the row belongs to a page that will be fetched later.
  return pages.map((page) =>
    page.nextCursor === null ? { ...page, items: [...page.items, row] } : page,
  );
}

/** Inserts, updates, moves or removes one row. Every other row keeps its identity. */
export function mergeConversation(
  list: ConversationList,
  filter: InboxFilter,
  conversation: ConversationResponse,
): ConversationList {
  const currentRow = findConversation(list, conversation.id);
  if (currentRow && currentRow.version >= conversation.version) {
    return list;
  }
  const isListed = matchesFilter(conversation, filter);
  if (!currentRow) {
    return isListed ? { ...list, pages: insertRow(list.pages, conversation) } : list;
  }
  if (isListed && currentRow.lastMessageAt === conversation.lastMessageAt) {
    return { ...list, pages: replaceRow(list.pages, currentRow, [conversation]) };
  }
  const otherPages = replaceRow(list.pages, currentRow, []);
  return { ...list, pages: isListed ? insertRow(otherPages, conversation) : otherPages };
}
