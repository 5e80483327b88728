import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../design";
import { type LocalFile, useServices } from "../native";
import { usePermission } from "./usePermission";

export const MAX_RECORDING_SEC = 120;
/** A shorter recording comes from an accidental tap. */
const MIN_RECORDING_MS = 700;

interface VoiceNote {
  durationSec: number;
  /** A temporary file. */
  file: LocalFile;
}

interface VoiceRecorderOptions {
  onRecorded: (voiceNote: VoiceNote) => void;
  onTooShort: () => void;
}

export type VoiceRecorder = ReturnType<typeof useVoiceRecorder>;

export function useVoiceRecorder({ onRecorded, onTooShort }: VoiceRecorderOptions) {
  const { t } = useTranslation();
  const { files, player, recorder } = useServices();
  const microphone = usePermission("microphone");
  const [elapsedSec, setElapsedSec] = useState<number | null>(null);
  const isRequested = useRef(false);
  const lastOperation = useRef(Promise.resolve());

  // The button can be released, and pressed again, while the recorder is still starting.
  function enqueueOperation(operation: () => Promise<void>) {
    lastOperation.current = lastOperation.current.then(operation).catch(() => {
      isRequested.current = false;
      setElapsedSec(null);
      showToast(t("media.recordingFailed"), "danger");
    });
  }

  function startRecording() {
    if (isRequested.current) {
      return;
    }
    isRequested.current = true;
    enqueueOperation(async () => {
      const isGranted = await microphone.requestPermission();
      isRequested.current &&= isGranted;
      if (isRequested.current) {
        await player.stopPlayback();
        await recorder.startRecording({
          onInterruption: interruptRecording,
          onProgress: handleProgress,
        });
        setElapsedSec(0);
      }
    });
  }

  function endRecording(stopRecorder: () => Promise<void>) {
    if (isRequested.current) {
      isRequested.current = false;
      enqueueOperation(async () => {
        await stopRecorder();
        setElapsedSec(null);
      });
    }
  }

  function finishRecording() {
    endRecording(async () => {
      const recording = await recorder.stopRecording();
      if (recording && recording.durationMs >= MIN_RECORDING_MS) {
        onRecorded({ durationSec: Math.round(recording.durationMs / 1000), file: recording.file });
        return;
      }
      onTooShort();
      if (recording) {
        await files.deleteFile(recording.file);
      }
    });
  }

  function cancelRecording() {
    endRecording(() => recorder.cancelRecording());
  }

  function handleProgress(durationMs: number) {
    setElapsedSec(Math.floor(durationMs / 1000));
    if (durationMs >= MAX_RECORDING_SEC * 1000) {
      finishRecording();
    }
  }

  function interruptRecording() {
    cancelRecording();
    showToast(t("media.recordingInterrupted"), "warning");
  }

  const cancelOnUnmount = useEffectEvent(cancelRecording);
  useEffect(() => () => cancelOnUnmount(), []);

  return {
    cancelRecording,
    elapsedSec: elapsedSec ?? 0,
    finishRecording,
    interruptRecording,
    isMicrophoneDenied: microphone.isDenied,
    isRecording: elapsedSec !== null,
    startRecording,
  };
}
