import { toCambodiaTime } from "../../i18n";
import { type ChatMessage, isDisplayablePhoto } from "../chatMessage";

const MAX_ALBUM_SIZE = 10;
const MAX_ALBUM_INTERVAL_MS = 60_000;

export interface MessageRowData {
  isFirstOfDay: boolean;
  /** The previous row has the other direction. */
  isFirstOfTurn: boolean;
  /** One message, or the photos of an album, oldest first. */
  messages: [ChatMessage, ...ChatMessage[]];
}

function canJoinAlbum(album: MessageRowData["messages"], message: ChatMessage): boolean {
  const [first] = album;
  // A customer's album has its caption on the first photo; a seller's caption describes one photo.
  const hasOwnCaption = !!message.text || (!!first.text && first.direction === "out");
  return (
    album.length < MAX_ALBUM_SIZE &&
    isDisplayablePhoto(first) &&
    isDisplayablePhoto(message) &&
    !hasOwnCaption &&
    !message.quotedMessage &&
    first.direction === message.direction &&
    getFailure(first) === getFailure(message) &&
    Math.abs(Date.parse(message.createdAt) - Date.parse(first.createdAt)) <= MAX_ALBUM_INTERVAL_MS
  );
}

function getFailure({ failureReason, outboxFailure }: ChatMessage): string | null {
  return outboxFailure ?? failureReason ?? null;
}

/** Both `messages` and the result are newest first. */
export function buildMessageRows(messages: ChatMessage[]): MessageRowData[] {
  const rows: MessageRowData[] = [];
  let day = { endMs: 0, startMs: 0 };
  for (const message of [...messages].reverse()) {
    const timeMs = Date.parse(message.createdAt);
    const isFirstOfDay = timeMs < day.startMs || timeMs > day.endMs;
    if (isFirstOfDay) {
      const time = toCambodiaTime(timeMs);
      day = { endMs: time.endOf("day").toMillis(), startMs: time.startOf("day").toMillis() };
    }

    const previousMessages = rows.at(-1)?.messages;
    if (previousMessages && !isFirstOfDay && canJoinAlbum(previousMessages, message)) {
      previousMessages.push(message);
    } else {
      const isFirstOfTurn = previousMessages?.[0].direction !== message.direction;
      rows.push({ isFirstOfDay, isFirstOfTurn, messages: [message] });
    }
  }
  return rows.reverse();
}
