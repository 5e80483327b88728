import type { PhotoSize } from "../../native";
import type { ChatMessage } from "../chatMessage";

export const MEDIA_WIDTH = 248;
export const ALBUM_GAP = 2;
const STICKER_WIDTH = 152;
/** Telegram's stickers are 512 px on the long side, and Messenger's are smaller. */
const MAX_STICKER_SIDE_PX = 512;
const MIN_ASPECT_RATIO = 2 / 3;
const MAX_ASPECT_RATIO = 2;

function isStickerSized({ direction, height, quotedMessage, text, width }: ChatMessage): boolean {
  const longSide = Math.max(width ?? Infinity, height ?? Infinity);
  return direction === "in" && !text && !quotedMessage && longSide <= MAX_STICKER_SIDE_PX;
}

/** A photo outside the range of aspect ratios is cropped. */
export function calculatePhotoSize(message: ChatMessage): PhotoSize {
  const aspectRatio = (message.width ?? 1) / (message.height ?? 1);
  const width = isStickerSized(message) ? STICKER_WIDTH : MEDIA_WIDTH;
  const height = width / Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, aspectRatio));
  return { height: Math.round(height), width };
}

/** Two square columns. With an odd count, the first photo spans both. */
export function calculateAlbumTileSize(index: number, photoCount: number): PhotoSize {
  const side = (MEDIA_WIDTH - ALBUM_GAP) / 2;
  return { height: side, width: index === 0 && photoCount % 2 === 1 ? MEDIA_WIDTH : side };
}
