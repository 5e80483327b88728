import type {
  PlaybackListeners,
  PlaybackProgress,
  Player,
  Recorder,
  RecordingListeners,
} from "../../native";

export interface FakeRecorder extends Recorder {
  isRecording(): boolean;
  /** Sets the duration recorded so far and reports it. */
  emitProgress(durationMs: number): void;
  emitInterruption(): void;
}

export function createFakeRecorder(): FakeRecorder {
  let session: { listeners: RecordingListeners; durationMs: number } | null = null;
  let recordingCount = 0;

  function endSession() {
    const endedSession = session;
    session = null;
    return endedSession;
  }

  return {
    async startRecording(listeners) {
      recordingCount += 1;
      session = { listeners, durationMs: 0 };
    },
    async stopRecording() {
      const endedSession = endSession();
      const name = `voice-${recordingCount}.m4a`;
      const file = { uri: `file:///cache/${name}`, name, mimeType: "audio/mp4" };
      return endedSession && { file, durationMs: endedSession.durationMs };
    },
    async cancelRecording() {
      endSession();
    },
    isRecording: () => session !== null,
    emitProgress(durationMs) {
      if (session !== null) {
        session.durationMs = durationMs;
        session.listeners.onProgress(durationMs);
      }
    },
    emitInterruption: () => endSession()?.listeners.onInterruption(),
  };
}

export interface FakePlayer extends Player {
  /** `null` while paused or stopped. */
  getPlayingUri(): string | null;
  emitProgress(progress: PlaybackProgress): void;
  emitEnd(): void;
}

export function createFakePlayer(): FakePlayer {
  let playback: { uri: string; listeners: PlaybackListeners } | null = null;
  let isPaused = false;

  function endPlayback(): void {
    const listeners = playback?.listeners;
    playback = null;
    listeners?.onEnd();
  }

  return {
    async startPlayback(uri, listeners) {
      endPlayback();
      playback = { uri, listeners };
      isPaused = false;
    },
    async pausePlayback() {
      isPaused = true;
    },
    async resumePlayback() {
      isPaused = false;
    },
    stopPlayback: async () => endPlayback(),
    getPlayingUri: () => (playback === null || isPaused ? null : playback.uri),
    emitProgress: (progress) => playback?.listeners.onProgress(progress),
    emitEnd: endPlayback,
  };
}
