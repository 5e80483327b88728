import type { MessagePage } from "../../protocol";
import { createMessage, createMessagePage } from "../testing";
import { mergeMessage, type MessageHistory } from "./mergeMessage";

function createPage(sequences: number[], nextCursor: string | null = null): MessagePage {
  return createMessagePage(
    sequences.map((sequence) => createMessage({ sequence })),
    nextCursor,
  );
}

function createHistory(...pages: MessagePage[]): MessageHistory {
  return { pageParams: [], pages };
}

/** Such as "9 7 | 5 3" for two pages. */
function formatSequences({ pages }: MessageHistory): string {
  return pages.map((page) => page.items.map((message) => message.sequence).join(" ")).join(" | ");
}

test.each([
  ["adds a new message at the start", 10, "10 9 7 | 5 3"],
  ["inserts a late message in order", 8, "9 8 7 | 5 3"],
  ["inserts a message between two pages into the older one", 6, "9 7 | 6 5 3"],
  ["does not duplicate a message", 5, "9 7 | 5 3"],
  ["ignores a message of a page that is not loaded", 1, "9 7 | 5 3"],
])("%s", (_name, sequence, expected) => {
  const history = createHistory(createPage([9, 7], "cursor-1"), createPage([5, 3], "cursor-2"));

  expect(formatSequences(mergeMessage(history, createMessage({ sequence })))).toEqual(expected);
});

test("orders by time before sequence, whatever the precision of the timestamp", () => {
  const message = createMessage({ createdAt: "2026-06-01T03:00:00.250000Z", sequence: 1 });

  expect(formatSequences(mergeMessage(createHistory(createPage([2])), message))).toEqual("1 2");
});

test("keeps the newer version when an older one arrives late", () => {
  const history = createHistory(createMessagePage([createMessage({ status: "sent", version: 1 })]));

  const { pages } = mergeMessage(history, createMessage({ status: "sending", version: 0 }));

  expect(pages[0]?.items[0]?.status).toBe("sent");
});
