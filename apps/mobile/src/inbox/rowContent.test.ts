import { createI18n } from "../i18n";
import { createConversation } from "../testing";
import { formatSnippet, getRowNotice } from "./rowContent";

const { t } = createI18n("en");
const NOW = Date.parse("2026-06-02T00:00:00Z");

test.each([
  [{ direction: "in", kind: "text", snippet: "Hello" }, "Hello"],
  [{ direction: "in", kind: "voice", snippet: "" }, "Voice message"],
  [{ direction: "out", kind: "image", snippet: "" }, "You: Photo"],
  [
    { direction: "out", kind: "text", snippet: "$t(common.save) {{text}} <b> $$5" },
    "You: $t(common.save) {{text}} <b> $$5",
  ],
] as const)("formats %j as %s", (message, expected) => {
  expect(formatSnippet(t, message)).toBe(expected);
});

test.each([
  [{ replyWindowEndsAt: "2026-06-02T02:05:00Z" }, "Reply within 2 h 5 min"],
  [{ replyWindowEndsAt: "2026-06-02T00:00:00Z" }, "Too late to reply"],
  [{ replyWindowEndsAt: "2026-06-02T06:01:00Z" }, undefined],
  [{ needsReply: false, replyWindowEndsAt: "2026-06-02T02:05:00Z" }, undefined],
  [{ replyWindowEndsAt: null }, undefined],
  [{ isLastMessageFailed: true }, "Reply not sent"],
])("the notice for %j is %s", (overrides, expected) => {
  expect(getRowNotice(t, createConversation(overrides), NOW)?.label).toBe(expected);
});
