import { useFocusEffect } from "@react-navigation/native";
import { createContext, type ReactNode, useCallback, useContext, useState } from "react";

import { useServices } from "../native";
import { createPlaybackStore, type PlaybackStore } from "./playbackStore";

const PlaybackContext = createContext<PlaybackStore | null>(null);

interface PlaybackProviderProps {
  children: ReactNode;
}

/** Keeps a voice note playing while its row is recycled, until the screen loses focus. */
export function PlaybackProvider({ children }: PlaybackProviderProps) {
  const { player } = useServices();
  const [store] = useState(() => createPlaybackStore(player));
  useFocusEffect(useCallback(() => () => void player.stopPlayback(), [player]));
  return <PlaybackContext value={store}>{children}</PlaybackContext>;
}

export function usePlaybackStore(): PlaybackStore {
  const store = useContext(PlaybackContext);
  if (store === null) {
    throw new Error("usePlaybackStore must be called inside PlaybackProvider");
  }
  return store;
}
