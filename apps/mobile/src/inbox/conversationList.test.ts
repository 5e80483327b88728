import { createConversation, createConversationPage } from "../testing";
import { type ConversationList, listConversations, mergeConversation } from "./conversationList";

const first = createConversation({
  id: "first",
  lastMessageAt: "2026-06-01T09:00:00Z",
  unreadCount: 1,
});
const second = createConversation({
  id: "second",
  lastMessageAt: "2026-06-01T08:00:00Z",
  unreadCount: 1,
});
const third = createConversation({
  id: "third",
  lastMessageAt: "2026-06-01T07:00:00Z",
  unreadCount: 1,
});

function createList(
  { nextCursor }: { nextCursor: string | null } = { nextCursor: null },
): ConversationList {
  return {
    pageParams: [null, "page-2"],
    pages: [
      createConversationPage([first, second], { nextCursor: "page-2" }),
      createConversationPage([third], { nextCursor }),
    ],
  };
}

const listIds = (list: ConversationList) => listConversations(list).map(({ id }) => id);

test("moves a conversation with a new message to the top", () => {
  const list = mergeConversation(createList(), "all", {
    ...third,
    lastMessageAt: "2026-06-01T09:00:00.5Z",
    version: 2,
  });

  expect(listIds(list)).toEqual(["third", "first", "second"]);
});

test("inserts an imported conversation by the time of its last message", () => {
  const imported = createConversation({ id: "imported", lastMessageAt: "2026-06-01T07:30:00Z" });

  expect(listIds(mergeConversation(createList(), "all", imported))).toEqual([
    "first",
    "second",
    "imported",
    "third",
  ]);
});

test("appends the oldest conversation to a complete list", () => {
  const oldest = createConversation({ id: "oldest", lastMessageAt: "2026-01-01T00:00:00Z" });

  expect(listIds(mergeConversation(createList(), "all", oldest))).toEqual([
    "first",
    "second",
    "third",
    "oldest",
  ]);
});

test("leaves out a conversation that belongs to a page that is not loaded", () => {
  const oldest = createConversation({ id: "oldest", lastMessageAt: "2026-01-01T00:00:00Z" });

  const list = mergeConversation(createList({ nextCursor: "page-3" }), "all", oldest);

  expect(listIds(list)).toEqual(["first", "second", "third"]);
});

test("leaves the previous list usable, as a response in flight may restore its pages", () => {
  const previousList = createList();
  const updatedRow = { ...third, lastMessageAt: "2026-06-01T10:00:00Z", version: 2 };
  mergeConversation(previousList, "all", updatedRow);

  const list = mergeConversation(previousList, "all", updatedRow);

  expect(listIds(list)).toEqual(["third", "first", "second"]);
});

test("ignores a copy that is not newer", () => {
  const list = createList();

  expect(mergeConversation(list, "all", { ...second, lastSnippet: "Earlier text" })).toBe(list);
});

test("keeps the identity of the other rows", () => {
  const list = mergeConversation(createList(), "all", {
    ...second,
    lastMessageAt: "2026-06-01T10:00:00Z",
    version: 2,
  });

  expect(listConversations(list)[1]).toBe(first);
});

test.each([
  ["unread", { unreadCount: 0 }],
  ["needs_reply", { needsReply: false }],
  ["needs_reply", { channelStatus: "disconnected" }],
] as const)("the %s filter drops a row that changes to %j", (filter, change) => {
  const list = mergeConversation(createList(), filter, { ...second, ...change, version: 2 });

  expect(listIds(list)).toEqual(["first", "third"]);
});

test("the Telegram filter leaves out a Messenger conversation", () => {
  const list = mergeConversation(
    createList(),
    "telegram",
    createConversation({ channelType: "messenger" }),
  );

  expect(listIds(list)).toEqual(["first", "second", "third"]);
});
