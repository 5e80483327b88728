import type { LocalFile } from "./files";

export interface Recording {
  /** A temporary file. */
  file: LocalFile;
  durationMs: number;
}

export interface RecordingListeners {
  onProgress(durationMs: number): void;
  /** A call or a switch to another app ended the recording, which is already discarded. */
  onInterruption(): void;
}

export interface Recorder {
  /** The microphone permission must already be granted. */
  startRecording(listeners: RecordingListeners): Promise<void>;
  /** Resolves with `null` if nothing was captured or no recording is in progress. */
  stopRecording(): Promise<Recording | null>;
  /** Stops and deletes the recording, if one is in progress. */
  cancelRecording(): Promise<void>;
}

export interface PlaybackProgress {
  positionMs: number;
  durationMs: number;
}

export interface PlaybackListeners {
  onProgress(progress: PlaybackProgress): void;
  /** Called once, when the playback finishes, is stopped or is replaced by another. */
  onEnd(): void;
}

/** Plays one source at a time. */
export interface Player {
  /** Ends the current playback first. Rejects if `uri` cannot be loaded. */
  startPlayback(uri: string, listeners: PlaybackListeners): Promise<void>;
  pausePlayback(): Promise<void>;
  resumePlayback(): Promise<void>;
  stopPlayback(): Promise<void>;
}
