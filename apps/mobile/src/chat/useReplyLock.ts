import { useSyncExternalStore } from "react";

import type { ConversationResponse } from "../protocol";

export type ReplyLock = "disconnected" | "windowClosed";

function subscribeToClock(onTick: () => void) {
  const timer = setInterval(onTick, 1_000);
  return () => clearInterval(timer);
}

/** Why the server would refuse a reply, or null. Updates within a second of the window closing. */
export function useReplyLock({
  channelStatus,
  replyWindowEndsAt,
}: ConversationResponse): ReplyLock | null {
  const isWindowClosed = useSyncExternalStore(
    subscribeToClock,
    () => replyWindowEndsAt !== null && Date.parse(replyWindowEndsAt) <= Date.now(),
  );
  if (channelStatus === "disconnected") {
    return "disconnected";
  }
  return isWindowClosed ? "windowClosed" : null;
}
