import type { MessageResponse } from "../../protocol";
import { createMediaMessage, createMessage } from "../testing";
import { buildMessageRows } from "./messageRows";

test("starts a new day at midnight in Phnom Penh", () => {
  const rows = buildMessageRows([
    createMessage({ createdAt: "2026-06-02T01:00:00Z" }),
    createMessage({ createdAt: "2026-06-01T17:00:00Z" }),
    createMessage({ createdAt: "2026-06-01T16:59:00Z" }),
  ]);

  expect(rows.map((row) => row.isFirstOfDay)).toEqual([false, true, true]);
});

test("groups consecutive photos into an album, oldest first", () => {
  const rows = buildMessageRows([
    createMediaMessage({ sequence: 2 }),
    createMediaMessage({ sequence: 1, text: "Do you have these?" }),
  ]);

  expect(rows).toMatchObject([{ messages: [{ id: "message-1" }, { id: "message-2" }] }]);
});

test.each<[string, Partial<MessageResponse>]>([
  ["has its own caption", { text: "And this one?" }],
  ["comes from the other side", { direction: "out" }],
  ["was sent minutes later", { createdAt: "2026-06-01T03:05:00Z" }],
  ["could not be downloaded", { mediaStatus: "too_large", mediaUrl: null }],
  ["failed to send", { failureReason: "rejected" }],
])("keeps a photo out of the album if it %s", (_name, overrides) => {
  const rows = buildMessageRows([createMediaMessage(overrides), createMediaMessage()]);

  expect(rows).toHaveLength(2);
});
