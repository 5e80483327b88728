import Mic from "lucide-react-native/icons/mic";
import Square from "lucide-react-native/icons/square";
import { useEffect } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";

import { Button, Column, FieldError, showToast } from "../design";
import {
  PermissionBanner,
  PlaybackProvider,
  RecordingTimer,
  useVoiceRecorder,
  VoicePlayer,
} from "../media";
import { useServices } from "../native";
import type { SavedReplyFormValues } from "./savedReplyForm";

interface VoiceFieldProps {
  control: Control<SavedReplyFormValues>;
  onRecordingChange: (isRecording: boolean) => void;
}

export function VoiceField({ control, onRecordingChange }: VoiceFieldProps) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { field, fieldState } = useController({ control, name: "voice" });
  const recorder = useVoiceRecorder({
    onRecorded: (voiceNote) =>
      field.onChange({ ...voiceNote, id: createUuid(), uri: files.resolveUri(voiceNote.file) }),
    onTooShort: () => showToast(t("savedReplies.recordingTooShort"), "warning"),
  });

  useEffect(() => {
    onRecordingChange(recorder.isRecording);
    return () => onRecordingChange(false);
  }, [onRecordingChange, recorder.isRecording]);

  if (recorder.isRecording) {
    return (
      <>
        <Column align="center">
          <RecordingTimer elapsedSec={recorder.elapsedSec} />
        </Column>
        <Button
          icon={Square}
          label={t("savedReplies.stopRecording")}
          onPress={recorder.finishRecording}
          variant="danger"
        />
      </>
    );
  }

  return (
    <>
      {field.value && (
        <PlaybackProvider>
          <VoicePlayer
            durationSec={field.value.durationSec ?? 0}
            id={field.value.id}
            uri={field.value.uri}
          />
        </PlaybackProvider>
      )}
      <Button
        disabled={recorder.isMicrophoneDenied}
        icon={Mic}
        label={field.value ? t("savedReplies.recordAgain") : t("savedReplies.startRecording")}
        onPress={recorder.startRecording}
        variant="secondary"
      />
      {recorder.isMicrophoneDenied && <PermissionBanner isRounded permission="microphone" />}
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
