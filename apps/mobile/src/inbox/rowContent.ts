import type { TFunction } from "i18next";

import type { Tone } from "../design";
import { formatDuration } from "../i18n";
import type { ConversationResponse, MessageSummary } from "../protocol";

/** The seller is warned when less than this remains of a reply window. */
export const CLOSING_WINDOW_MS = 6 * 60 * 60 * 1000;

export function formatSnippet(
  t: TFunction,
  { direction, kind, snippet }: Pick<MessageSummary, "direction" | "kind" | "snippet">,
): string {
  const text = snippet || t(`chat.kinds.${kind}`);
  return direction === "out" ? t("inbox.ownSnippet", { text }) : text;
}

/** The most urgent thing that the seller should know about a conversation, if any. */
export function getRowNotice(
  t: TFunction,
  conversation: ConversationResponse,
  now: number,
): { label: string; tone: Tone } | null {
  const { channelStatus, isLastMessageFailed, needsReply, replyWindowEndsAt } = conversation;
  if (isLastMessageFailed) {
    return { label: t("inbox.sendFailed"), tone: "danger" };
  }
  if (!needsReply || replyWindowEndsAt === null || channelStatus === "disconnected") {
    return null;
  }
  const remainingMs = Date.parse(replyWindowEndsAt) - now;
  if (remainingMs <= 0) {
    return { label: t("inbox.windowClosed"), tone: "neutral" };
  }
  if (remainingMs <= CLOSING_WINDOW_MS) {
    return {
      label: t("inbox.windowClosing", { duration: formatDuration(t, remainingMs) }),
      tone: "warning",
    };
  }
  return null;
}
