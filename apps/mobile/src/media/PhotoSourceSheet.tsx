import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { useTranslation } from "react-i18next";

import { ListRow, Sheet } from "../design";
import { PermissionBanner } from "./PermissionBanner";
import { type LocalPhoto, type PhotoSource, usePhotoPicker } from "./usePhotoPicker";

interface PhotoSourceSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Called with at least one photo. */
  onPick: (photos: LocalPhoto[]) => void;
  selectionLimit?: number;
  title?: string;
}

export function PhotoSourceSheet({
  isVisible,
  onClose,
  onPick,
  selectionLimit,
  title,
}: PhotoSourceSheetProps) {
  const { t } = useTranslation();
  const { isCameraDenied, isPicking, pickPhotos } = usePhotoPicker();

  // The sheet closes afterwards, because iOS cannot present a picker while a modal is closing.
  async function pickFromSource(source: PhotoSource) {
    const photos = await pickPhotos(source, selectionLimit);
    if (photos.length > 0) {
      onClose();
      onPick(photos);
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      layout="rows"
      onClose={onClose}
      title={isPicking ? t("media.preparingPhotos") : (title ?? t("media.addPhoto"))}
    >
      <ListRow
        disabled={isPicking}
        icon={Images}
        onPress={() => pickFromSource("library")}
        title={t("media.chooseFromLibrary")}
      />
      <ListRow
        disabled={isPicking || isCameraDenied}
        icon={Camera}
        onPress={() => pickFromSource("camera")}
        title={t("media.takePhoto")}
      />
      {isCameraDenied && <PermissionBanner permission="camera" />}
    </Sheet>
  );
}
