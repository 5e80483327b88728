import { zodResolver } from "@hookform/resolvers/zod";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, FormTextField, Panel, Screen, SegmentedControl } from "../design";
import type { SavedReplyResponse } from "../protocol";
import { OfflineBanner, useConfirm, useDiscardGuard } from "../state";
import { PhotoField } from "./PhotoField";
import { useDeleteReply, useSaveReply } from "./queries";
import {
  buildFormValues,
  createSavedReplySchema,
  type SavedReplyFormValues,
} from "./savedReplyForm";
import { VoiceField } from "./VoiceField";

const KINDS = ["text", "image", "voice"] as const;

interface SavedReplyEditorProps {
  onDone: () => void;
  /** Undefined for a new reply. */
  reply: SavedReplyResponse | undefined;
}

export function SavedReplyEditor({ onDone, reply }: SavedReplyEditorProps) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const saveReply = useSaveReply(reply?.id);
  const deleteReply = useDeleteReply();
  const { control, formState, handleSubmit } = useForm<SavedReplyFormValues>({
    defaultValues: buildFormValues(reply),
    resolver: zodResolver(createSavedReplySchema(t)),
  });
  const { field: kind } = useController({ control, name: "kind" });
  const [isRecording, setIsRecording] = useState(false);
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  function closeEditor() {
    disableDiscardGuard();
    onDone();
  }

  async function confirmDeletion({ id, title }: SavedReplyResponse) {
    const isConfirmed = await confirmAction({
      confirmLabel: t("common.delete"),
      title: t("savedReplies.deleteTitle", { title }),
    });
    if (isConfirmed) {
      deleteReply.mutate(id, { onSuccess: closeEditor });
    }
  }

  return (
    <Screen
      footer={
        <Button
          disabled={isRecording}
          isLoading={saveReply.isPending}
          label={t("common.save")}
          onPress={handleSubmit((values) => saveReply.mutate(values, { onSuccess: closeEditor }))}
        />
      }
      header={<OfflineBanner message={t("common.offlineWrite")} />}
    >
      <Panel>
        <FormTextField
          control={control}
          hint={t("savedReplies.nameHint")}
          label={t("savedReplies.name")}
          name="title"
          placeholder={t("savedReplies.namePlaceholder")}
        />
        <SegmentedControl
          label={t("savedReplies.kind")}
          onChange={kind.onChange}
          options={KINDS.map((value) => ({ label: t(`savedReplies.kinds.${value}`), value }))}
          value={kind.value}
        />
        {kind.value === "image" && <PhotoField control={control} />}
        {kind.value === "voice" ? (
          <VoiceField control={control} onRecordingChange={setIsRecording} />
        ) : (
          <FormTextField
            control={control}
            label={kind.value === "image" ? t("savedReplies.caption") : t("savedReplies.message")}
            multiline
            name="text"
            style={styles.text}
          />
        )}
      </Panel>
      {reply && (
        <Button
          icon={Trash}
          isLoading={deleteReply.isPending}
          label={t("common.delete")}
          onPress={() => confirmDeletion(reply)}
          variant="danger"
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A taller field pushes its error off a small screen.
  text: { maxHeight: 180 },
});
