import type { LocalFile } from "./files";

const MAX_PHOTO_SIDE_PX = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;

export interface PhotoSize {
  width: number;
  height: number;
}

/** `width` and `height` are those of the upright photo, after its EXIF orientation. */
export interface PickedPhoto extends PhotoSize {
  uri: string;
}

/** Both methods resolve with an empty array when the user cancels. */
export interface PhotoPicker {
  /** Uses the system picker, which needs no permission. */
  pickFromLibrary(selectionLimit: number): Promise<PickedPhoto[]>;
  /** The camera permission must already be granted. */
  captureWithCamera(): Promise<PickedPhoto[]>;
}

export interface PhotoResizer {
  /**
   * Returns a temporary upright JPEG of the size that `calculateResizedSize` gives.
   * `photo.uri` is invalid afterwards.
   */
  resizePhoto(photo: PickedPhoto): Promise<LocalFile & PhotoSize>;
}

/** Limits the long side to `MAX_PHOTO_SIDE_PX`. A smaller photo is not enlarged. */
export function calculateResizedSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
