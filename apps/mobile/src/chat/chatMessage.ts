import type { FileStore } from "../native";
import type { MessageResponse } from "../protocol";
import type { OutboxEntry, OutboxFailure } from "./outbox/outboxStore";

type RequiredField = "conversationId" | "createdAt" | "direction" | "id" | "kind" | "status";

/** What a bubble shows: a message of the server, or one that is still in the outbox. */
export type ChatMessage = Pick<MessageResponse, RequiredField> &
  Partial<MessageResponse> & { outboxFailure?: OutboxFailure | null };

export function convertOutboxEntry(entry: OutboxEntry, files: FileStore): ChatMessage {
  const { conversationId, createdAt, failure, file, id, kind, media, text } = entry;
  const fileUri = file && files.resolveUri(file);
  return {
    conversationId,
    createdAt,
    direction: "out",
    durationSec: entry.durationSec ?? media?.durationSec,
    height: (file ?? media)?.height,
    id,
    kind,
    mediaUrl: fileUri ?? media?.url,
    outboxFailure: failure,
    status: failure ? "failed" : "sending",
    text,
    thumbnailUrl: fileUri ?? media?.thumbnailUrl,
    width: (file ?? media)?.width,
  };
}

/** A photo that is available or still downloading. */
export function isDisplayablePhoto({ isDeleted, kind, mediaStatus, mediaUrl }: ChatMessage) {
  return kind === "image" && !isDeleted && (!!mediaUrl || mediaStatus === "pending");
}
