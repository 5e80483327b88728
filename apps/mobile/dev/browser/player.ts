import type { PlaybackListeners, Player } from "../../src/native";

export function createPlayer(): Player {
  let playback: { audio: HTMLAudioElement; listeners: PlaybackListeners } | null = null;

  async function stopPlayback(): Promise<void> {
    if (playback !== null) {
      const { audio, listeners } = playback;
      playback = null;
      audio.ontimeupdate = null;
      audio.pause();
      listeners.onEnd();
    }
  }

  return {
    stopPlayback,
    async startPlayback(uri, listeners) {
      await stopPlayback();
      const audio = new Audio(uri);
      audio.onended = stopPlayback;
      audio.ontimeupdate = () =>
        listeners.onProgress({
          positionMs: audio.currentTime * 1000,
          durationMs: audio.duration * 1000,
        });
      playback = { audio, listeners };
      await audio.play();
    },
    pausePlayback: async () => playback?.audio.pause(),
    resumePlayback: async () => playback?.audio.play(),
  };
}
