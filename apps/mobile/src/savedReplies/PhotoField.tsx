import ImagePlus from "lucide-react-native/icons/image-plus";
import { useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";
import { v4 as createUuid } from "uuid";

import { Button, FieldError } from "../design";
import { type LocalPhoto, PhotoSourceSheet } from "../media";
import { useServices } from "../native";
import type { SavedReplyFormValues } from "./savedReplyForm";

interface PhotoFieldProps {
  control: Control<SavedReplyFormValues>;
}

export function PhotoField({ control }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { field, fieldState } = useController({ control, name: "image" });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function setPhoto([file]: LocalPhoto[]) {
    if (file) {
      field.onChange({ file, id: createUuid(), uri: files.resolveUri(file) });
    }
  }

  return (
    <>
      {field.value && (
        <Image
          alt={t("media.photo")}
          resizeMode="contain"
          source={{ uri: field.value.uri }}
          style={styles.preview}
        />
      )}
      <Button
        icon={ImagePlus}
        label={field.value ? t("savedReplies.changePhoto") : t("media.addPhoto")}
        onPress={() => setIsSheetVisible(true)}
        variant="secondary"
      />
      <FieldError message={fieldState.error?.message} />
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onPick={setPhoto}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { height: 180 },
});
