import { createSound } from "react-native-nitro-sound";

import type { PlaybackListeners, Player } from "../audio";

const PROGRESS_INTERVAL_SECONDS = 0.2;

export function createPlayer(): Player {
  let playback: { sound: ReturnType<typeof createSound>; listeners: PlaybackListeners } | null =
    null;

  async function stopPlayback(): Promise<void> {
    if (playback === null) {
      return;
    }
    const { sound, listeners } = playback;
    playback = null;
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    listeners.onEnd();
    await sound.stopPlayer();
  }

  return {
    stopPlayback,
    async startPlayback(uri, listeners) {
      const previousStop = stopPlayback();
      const sound = createSound();
      const isCurrent = () => playback?.sound === sound;
      playback = { sound, listeners };
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      sound.addPlaybackEndListener(stopPlayback);
      sound.addPlayBackListener(({ currentPosition, duration }) =>
        listeners.onProgress({ positionMs: currentPosition, durationMs: duration }),
      );

      // When a playback is stopped while `uri` loads, Android rejects and iOS plays it anyway.
      try {
        await previousStop;
        await sound.startPlayer(uri);
      } catch (error) {
        if (isCurrent()) {
          playback = null;
          throw error;
        }
      }
      if (!isCurrent()) {
        await sound.stopPlayer();
      }
    },
    async pausePlayback() {
      await playback?.sound.pausePlayer();
    },
    async resumePlayback() {
      await playback?.sound.resumePlayer();
    },
  };
}
