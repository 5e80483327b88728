import {
  calculateResizedSize,
  PHOTO_JPEG_QUALITY,
  type PhotoPicker,
  type PhotoResizer,
  type PickedPhoto,
} from "../../src/native";

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.accept = "image/*";
    input.multiple = isMultiple;
    input.addEventListener("change", () => resolve(Array.from(input.files ?? [])));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}

async function measurePhoto(file: File): Promise<PickedPhoto> {
  const { width, height } = await createImageBitmap(file);
  return { uri: URL.createObjectURL(file), width, height };
}

async function pickFromLibrary(selectionLimit: number): Promise<PickedPhoto[]> {
  const files = await chooseFiles(selectionLimit > 1);
  return Promise.all(files.slice(0, selectionLimit).map(measurePhoto));
}

export const photoPicker: PhotoPicker = {
  pickFromLibrary,
  captureWithCamera: () => pickFromLibrary(1),
};

export const photoResizer: PhotoResizer = {
  async resizePhoto(photo) {
    const { width, height } = calculateResizedSize(photo);
    const response = await fetch(photo.uri);
    const bitmap = await createImageBitmap(await response.blob());
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext("2d")?.drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: PHOTO_JPEG_QUALITY });
    return {
      uri: URL.createObjectURL(blob),
      name: "photo.jpg",
      mimeType: blob.type,
      width,
      height,
    };
  },
};
