import type { Recorder, Recording } from "../../src/native";

const PROGRESS_INTERVAL_MS = 100;

interface RecordingSession {
  mediaRecorder: MediaRecorder;
  startTimeMs: number;
  progressTimer: number;
  recordedBlob: Promise<Blob>;
}

export function createRecorder(): Recorder {
  let session: RecordingSession | null = null;

  async function stopRecording(): Promise<Recording | null> {
    if (session === null) {
      return null;
    }
    const { mediaRecorder, startTimeMs, progressTimer, recordedBlob } = session;
    session = null;
    const durationMs = Date.now() - startTimeMs;
    window.clearInterval(progressTimer);
    mediaRecorder.stop();
    mediaRecorder.stream.getTracks().forEach((track) => track.stop());
    const blob = await recordedBlob;
    const file = { uri: URL.createObjectURL(blob), name: "voice.m4a", mimeType: "audio/mp4" };
    return blob.size === 0 ? null : { file, durationMs };
  }

  return {
    stopRecording,
    async startRecording({ onProgress, onInterruption }) {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const mediaRecorder = new MediaRecorder(stream, { mimeType: "audio/mp4" });
      const startTimeMs = Date.now();
      session = {
        mediaRecorder,
        startTimeMs,
        progressTimer: window.setInterval(
          () => onProgress(Date.now() - startTimeMs),
          PROGRESS_INTERVAL_MS,
        ),
        recordedBlob: new Promise((resolve) => {
          mediaRecorder.addEventListener("dataavailable", (event) => resolve(event.data));
        }),
      };
      stream.getTracks()[0]?.addEventListener("ended", () => stopRecording().then(onInterruption));
      mediaRecorder.start();
    },
    async cancelRecording() {
      await stopRecording();
    },
  };
}
