import type { AppLifecycle, Network, SocketClass, Unsubscribe } from "../../src/native";

function addListener(target: EventTarget, eventNames: string[], listener: () => void): Unsubscribe {
  eventNames.forEach((name) => target.addEventListener(name, listener));
  return () => eventNames.forEach((name) => target.removeEventListener(name, listener));
}

export const network: Network = {
  isOnline: () => navigator.onLine,
  subscribe: (listener) =>
    addListener(window, ["online", "offline"], () => listener(navigator.onLine)),
};

export const appState: AppLifecycle = {
  isForeground: () => !document.hidden,
  subscribe: (listener) =>
    addListener(document, ["visibilitychange"], () => listener(!document.hidden)),
};

/** A browser socket cannot set a header, so the Vite proxy reads `token` from the subprotocol. */
export function createSocketClass(token: string): SocketClass {
  return class extends WebSocket {
    constructor(url: string) {
      super(url, token);
    }
  };
}
