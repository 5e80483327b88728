import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../design";
import { type LocalFile, type PhotoSize, type PickedPhoto, useServices } from "../native";
import { usePermission } from "./usePermission";

export type PhotoSource = "camera" | "library";
/** A resized JPEG in a temporary file. */
export type LocalPhoto = LocalFile & PhotoSize;

export function usePhotoPicker() {
  const { t } = useTranslation();
  const { photoPicker, photoResizer } = useServices();
  const camera = usePermission("camera");
  const [isPicking, setIsPicking] = useState(false);

  async function openPicker(source: PhotoSource, selectionLimit: number): Promise<PickedPhoto[]> {
    if (source === "library") {
      return photoPicker.pickFromLibrary(selectionLimit);
    }
    return (await camera.requestPermission()) ? photoPicker.captureWithCamera() : [];
  }

  /** Resolves with no photos if the seller cancels. A failure is reported in a toast. */
  async function pickPhotos(source: PhotoSource, selectionLimit = 1): Promise<LocalPhoto[]> {
    const photos: LocalPhoto[] = [];
    setIsPicking(true);
    try {
      // Decoding several full-size photos at once can exhaust a low-end phone's memory.
      for (const pickedPhoto of await openPicker(source, selectionLimit)) {
        photos.push(await photoResizer.resizePhoto(pickedPhoto));
      }
    } catch {
      showToast(t("media.photoFailed"), "danger");
    }
    setIsPicking(false);
    return photos;
  }

  return { isCameraDenied: camera.isDenied, isPicking, pickPhotos };
}
