import { createStore } from "zustand";

import type { Player } from "../native";

interface Playback {
  id: string;
  positionMs: number;
  status: "loading" | "playing" | "paused";
}

interface PlaybackState {
  playback: Playback | null;
  /** Pauses or resumes the voice note `id`, or starts it in place of the current one. */
  togglePlayback(id: string, uri: string): Promise<void>;
}

export type PlaybackStore = ReturnType<typeof createPlaybackStore>;

export function createPlaybackStore(player: Player) {
  return createStore<PlaybackState>((set, get) => {
    function updatePlayback(id: string, changes: Partial<Playback> | null) {
      const { playback } = get();
      if (playback?.id === id) {
        set({ playback: changes && { ...playback, ...changes } });
      }
    }

    async function startPlayback(id: string, uri: string) {
      set({ playback: { id, positionMs: 0, status: "loading" } });
      try {
        await player.startPlayback(uri, {
          onEnd: () => updatePlayback(id, null),
          onProgress: ({ positionMs }) => updatePlayback(id, { positionMs }),
        });
        updatePlayback(id, { status: "playing" });
      } catch (error) {
        updatePlayback(id, null);
        throw error;
      }
    }

    // Android releases a stream that fails, without an event. Pausing or resuming it then rejects.
    async function stopFailedPlayback(error: unknown): Promise<never> {
      await player.stopPlayback();
      throw error;
    }

    return {
      playback: null,
      togglePlayback(id, uri) {
        const { playback } = get();
        switch (playback?.id === id ? playback.status : "stopped") {
          case "loading":
            return player.stopPlayback();
          case "playing":
            updatePlayback(id, { status: "paused" });
            return player.pausePlayback().catch(stopFailedPlayback);
          case "paused":
            updatePlayback(id, { status: "playing" });
            return player.resumePlayback().catch(stopFailedPlayback);
          case "stopped":
            return startPlayback(id, uri);
        }
      },
    };
  });
}
