import { Platform } from "react-native";
import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from "react-native-image-picker";

import type { PhotoPicker, PickedPhoto } from "../photos";

const IOS_DISMISSAL_DURATION_MS = 600;

function convertAsset({ uri, width, height }: Asset): PickedPhoto {
  if (!uri || !width || !height) {
    throw new Error(`picked asset is not an image: uri=${uri}, width=${width}, height=${height}`);
  }
  return { uri, width, height };
}

function readPhotos({ assets = [], errorCode, errorMessage }: ImagePickerResponse): PickedPhoto[] {
  if (errorCode !== undefined) {
    throw new Error(`photo picker failed with errorCode '${errorCode}': ${errorMessage}`);
  }
  return assets.map(convertAsset);
}

/**
 * On iOS the library responds while its picker is still being dismissed. A sheet that closes during
 * that transition stays on screen and blocks all touches.
 */
async function waitForPickerDismissal(): Promise<void> {
  if (Platform.OS === "ios") {
    await new Promise<void>((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
  }
}

export const photoPicker: PhotoPicker = {
  async pickFromLibrary(selectionLimit) {
    const response = await launchImageLibrary({ mediaType: "photo", selectionLimit });
    await waitForPickerDismissal();
    // Before Android 13 the system picker may ignore `selectionLimit`.
    return readPhotos(response).slice(0, selectionLimit);
  },
  captureWithCamera: async () => readPhotos(await launchCamera({ mediaType: "photo" })),
};
