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

  function reportFailure() {
    showToast(t("media.photoFailed"), "danger");
  }

  async function resizePhotos(pickedPhotos: PickedPhoto[]): Promise<LocalPhoto[]> {
    const photos: LocalPhoto[] = [];
    // Decoding several full-size photos at once can exhaust a low-end phone's memory.
    for (const pickedPhoto of pickedPhotos) {
      try {
        photos.push(await photoResizer.resizePhoto(pickedPhoto));
      } catch {
        reportFailure();
      }
    }
    return photos;
  }

  /** Resolves with no photos if the seller cancels. A failure is reported in a toast. */
  async function pickPhotos(source: PhotoSource, selectionLimit = 1): Promise<LocalPhoto[]> {
    setIsPicking(true);
    try {
      return await resizePhotos(await openPicker(source, selectionLimit));
    } catch {
      reportFailure();
      return [];
    } finally {
      setIsPicking(false);
    }
  }

  return { isCameraDenied: camera.isDenied, isPicking, pickPhotos };
}
