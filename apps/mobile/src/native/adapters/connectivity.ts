import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";

import type { AppLifecycle, Network, SocketClass } from "../connectivity";

export function createNetwork(): Network {
  const store = createStore(() => true);
  // The reachability probe would poll a third-party host. Request timeouts cover a dead link.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false));
  return { isOnline: store.getState, subscribe: store.subscribe };
}

/** The iOS "inactive" state, such as during a permission prompt, counts as the foreground. */
export function createAppState(): AppLifecycle {
  const store = createStore(() => AppState.currentState !== "background");
  AppState.addEventListener("change", (state) => store.setState(state !== "background"));
  return { isForeground: store.getState, subscribe: store.subscribe };
}

export function createSocketClass(token: string): SocketClass {
  return class extends WebSocket {
    constructor(url: string) {
      super(url, null, { headers: { Authorization: `Bearer ${token}` } });
    }
  };
}
