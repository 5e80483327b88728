import ImagePlus from "lucide-react-native/icons/image-plus";
import Star from "lucide-react-native/icons/star";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { v4 as createUuid } from "uuid";

import {
  Button,
  createThemedStyles,
  IconButton,
  ListRow,
  Panel,
  radii,
  Row,
  Sheet,
  Text,
  Thumbnail,
} from "../../design";
import { type LocalPhoto, PhotoSourceSheet } from "../../media";
import { useServices } from "../../native";
import type { FormPhoto, ProductFormValues } from "./formValues";
import { MAX_PHOTO_COUNT } from "./productSchema";

// Four tiles fit across a panel on a 360 dp screen.
const TILE_SIZE = 67;

export function PhotosPanel() {
  const { t } = useTranslation();
  const { files } = useServices();
  const styles = useStyles();
  const { control, getValues } = useFormContext<ProductFormValues>();
  const { onChange, value: photos } = useController({ control, name: "photos" }).field;
  const [isSourceVisible, setIsSourceVisible] = useState(false);
  const [selectedPhoto, setSelectedPhoto] = useState<FormPhoto>();
  const otherPhotos = photos.filter((photo) => photo.id !== selectedPhoto?.id);
  const addButtonProps = {
    icon: ImagePlus,
    label: t("products.photos.add"),
    onPress: () => setIsSourceVisible(true),
    variant: "secondary",
  } as const;

  function addPhotos(pickedFiles: LocalPhoto[]) {
    const newPhotos = pickedFiles.map((file) => ({
      file,
      id: createUuid(),
      uri: files.resolveUri(file),
    }));
    // Pickers before Android 13 ignore the selection limit.
    onChange([...getValues("photos"), ...newPhotos].slice(0, MAX_PHOTO_COUNT));
  }

  function changePhotos(newPhotos: FormPhoto[]) {
    onChange(newPhotos);
    setSelectedPhoto(undefined);
  }

  return (
    <Panel
      title={t("products.photos.title")}
      trailing={
        <Text color="textMuted" variant="caption">{`${photos.length}/${MAX_PHOTO_COUNT}`}</Text>
      }
    >
      {photos.length === 0 ? (
        <Button {...addButtonProps} />
      ) : (
        <Row wrap>
          {photos.map((photo, index) => (
            <Pressable
              aria-label={
                index === 0
                  ? t("products.photos.coverPhoto")
                  : t("products.photos.photo", { number: index + 1 })
              }
              key={photo.id}
              onPress={() => setSelectedPhoto(photo)}
              role="button"
              style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
            >
              <Thumbnail size={TILE_SIZE} uri={photo.uri} />
              {index === 0 && (
                <Text
                  align="center"
                  color="onOverlay"
                  numberOfLines={1}
                  style={styles.coverLabel}
                  variant="caption"
                >
                  {t("products.photos.cover")}
                </Text>
              )}
            </Pressable>
          ))}
          {photos.length < MAX_PHOTO_COUNT && (
            <IconButton {...addButtonProps} style={styles.tile} />
          )}
        </Row>
      )}
      <PhotoSourceSheet
        isVisible={isSourceVisible}
        onClose={() => setIsSourceVisible(false)}
        onPick={addPhotos}
        selectionLimit={MAX_PHOTO_COUNT - photos.length}
      />
      {selectedPhoto && (
        <Sheet
          isVisible
          layout="rows"
          onClose={() => setSelectedPhoto(undefined)}
          title={t("products.photos.photo", {
            number: photos.findIndex(({ id }) => id === selectedPhoto.id) + 1,
          })}
        >
          {selectedPhoto.id !== photos[0]?.id && (
            <ListRow
              icon={Star}
              onPress={() => changePhotos([selectedPhoto, ...otherPhotos])}
              title={t("products.photos.makeCover")}
            />
          )}
          <ListRow
            color="danger"
            icon={Trash}
            onPress={() => changePhotos(otherPhotos)}
            title={t("products.photos.remove")}
          />
        </Sheet>
      )}
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    coverLabel: {
      backgroundColor: colors.overlay,
      bottom: 0,
      left: 0,
      position: "absolute",
      right: 0,
    },
    pressed: { opacity: 0.7 },
    tile: { borderRadius: radii.control, height: TILE_SIZE, overflow: "hidden", width: TILE_SIZE },
  }),
);
