import {
  calculateResizedSize,
  type PhotoPicker,
  type PhotoResizer,
  type PickedPhoto,
} from "../../native";

/** A picker in which the user selects `photoCount` photos. Zero means that the user cancels. */
export function createFakePhotoPicker({ photoCount = 1 } = {}): PhotoPicker {
  const photos: PickedPhoto[] = Array.from({ length: photoCount }, (_, index) => ({
    uri: `file:///library/${index + 1}.jpg`,
    width: 4000,
    height: 3000,
  }));
  return {
    captureWithCamera: async () => photos.slice(0, 1),
    pickFromLibrary: async (selectionLimit) => photos.slice(0, selectionLimit),
  };
}

export function createFakePhotoResizer(): PhotoResizer {
  let photoCount = 0;
  return {
    async resizePhoto(photo) {
      photoCount += 1;
      const name = `photo-${photoCount}.jpg`;
      const size = calculateResizedSize(photo);
      return { uri: `file:///cache/${name}`, name, mimeType: "image/jpeg", ...size };
    },
  };
}
