import { useSyncExternalStore } from "react";

import { useServices } from "../native";

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}

export function useIsForeground(): boolean {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.isForeground);
}
