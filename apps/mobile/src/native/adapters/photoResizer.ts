import ImageEditor from "@react-native-community/image-editor";

import {
  calculateResizedSize,
  PHOTO_JPEG_QUALITY,
  type PhotoResizer,
  type PhotoSize,
} from "../photos";
import { files } from "./files";

const MAX_SAMPLE_SIZE = 8;

/**
 * Android decodes a large photo at 1/2, 1/4 or 1/8 scale. The editor rounds the scaled crop size
 * up, so a side that is not a multiple of the sample size can exceed the bitmap and fail.
 */
function alignToSampleSize({ width, height }: PhotoSize): PhotoSize {
  return { width: width - (width % MAX_SAMPLE_SIZE), height: height - (height % MAX_SAMPLE_SIZE) };
}

export const photoResizer: PhotoResizer = {
  async resizePhoto({ uri, ...size }) {
    const displaySize = calculateResizedSize(size);
    const isSubsampled = size.width >= 2 * displaySize.width;
    const result = await ImageEditor.cropImage(uri, {
      offset: { x: 0, y: 0 },
      size: isSubsampled ? alignToSampleSize(size) : size,
      displaySize,
      format: "jpeg",
      quality: PHOTO_JPEG_QUALITY,
    });
    // `uri` is a full-size copy in the app's cache, which the picker never deletes.
    await files.deleteFile({ uri });
    // On Android the file keeps its EXIF orientation, and `result` has the size before rotation.
    return { uri: result.uri, name: "photo.jpg", mimeType: result.type, ...displaySize };
  },
};
