import { CachesDirectoryPath } from "@dr.pogodin/react-native-fs";
import { Platform } from "react-native";
import { type AudioSet, createSound } from "react-native-nitro-sound";
import { v4 as createUuid } from "uuid";

import type { Recorder, Recording } from "../audio";
import { files } from "./files";
import { type InterruptionMonitor, startInterruptionMonitor } from "./interruptionMonitor";

const PROGRESS_INTERVAL_SECONDS = 0.1;

// Mono at 32 kbit/s keeps a 120 s note under 500 KB. iOS uses the library's defaults, because
// its Release builds can corrupt an `AudioSet`.
const AUDIO_SET = Platform.select<AudioSet>({
  android: { AudioChannels: 1, AudioEncodingBitRate: 32_000, AudioSamplingRate: 22_050 },
});

export function createRecorder(): Recorder {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  let session: { recording: Recording; monitor: InterruptionMonitor } | null = null;

  async function stopRecording(): Promise<Recording | null> {
    if (session === null) {
      return null;
    }
    const { recording, monitor } = session;
    session = null;
    monitor.stop();
    sound.removeRecordBackListener();
    try {
      await sound.stopRecorder();
      return recording;
    } catch {
      // Android's MediaRecorder throws when it is stopped before it has received any audio.
      await files.deleteFile(recording.file);
      return null;
    }
  }

  async function cancelRecording(): Promise<void> {
    const recording = await stopRecording();
    if (recording !== null) {
      await files.deleteFile(recording.file);
    }
  }

  return {
    stopRecording,
    cancelRecording,
    async startRecording({ onProgress, onInterruption }) {
      const uri = await sound.startRecorder(
        `${CachesDirectoryPath}/${createUuid()}.m4a`,
        AUDIO_SET,
      );
      const recording = { file: { uri, name: "voice.m4a", mimeType: "audio/mp4" }, durationMs: 0 };
      const monitor = startInterruptionMonitor(() => cancelRecording().finally(onInterruption));
      session = { recording, monitor };
      sound.addRecordBackListener(({ currentPosition }) => {
        recording.durationMs = currentPosition;
        monitor.reportProgress();
        onProgress(currentPosition);
      });
    },
  };
}
