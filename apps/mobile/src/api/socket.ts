import ReconnectingWebSocket from "reconnecting-websocket";

import type { Services } from "../native";
import type { RealtimeEvent } from "../protocol";

const CONNECTION_TIMEOUT_MS = 10_000;
const PING_DELAY_MS = 15_000;
const PONG_TIMEOUT_MS = 10_000;
const MIN_RECONNECTION_DELAY_MS = 1_000;
const MAX_RECONNECTION_DELAY_MS = 20_000;

interface SocketOptions {
  onClose: () => void;
  onEvent: (event: RealtimeEvent) => void;
  /** Called after `onClose` when the app did not close the socket itself. */
  onFailure: () => void;
  onOpen: () => void;
  services: Pick<Services, "apiBaseUrl" | "appState" | "createSocketClass" | "network">;
  token: string;
}

/** Reconnects with backoff until the returned function is called. */
function openSocket({ onClose, onEvent, onFailure, onOpen, services, token }: SocketOptions) {
  // Spreads out the phones that a server restart disconnects at the same moment.
  const jitterFactor = 0.5 + Math.random();
  const socket = new ReconnectingWebSocket(`${services.apiBaseUrl.replace(/^http/, "ws")}/ws`, [], {
    WebSocket: services.createSocketClass(token),
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    maxReconnectionDelay: MAX_RECONNECTION_DELAY_MS * jitterFactor,
    minReconnectionDelay: MIN_RECONNECTION_DELAY_MS * jitterFactor,
    reconnectionDelayGrowFactor: 2,
  });
  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;

  function restartHeartbeat() {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(() => {
      heartbeatTimer = setTimeout(() => socket.reconnect(), PONG_TIMEOUT_MS);
      socket.send("ping");
    }, PING_DELAY_MS);
  }

  socket.onopen = () => {
    restartHeartbeat();
    onOpen();
  };
  socket.onmessage = ({ data }: { data: string }) => {
    if (data === "pong") {
      restartHeartbeat();
    } else {
      onEvent(JSON.parse(data));
    }
  };
  socket.onclose = () => {
    clearTimeout(heartbeatTimer);
    onClose();
    onFailure();
  };

  return function closeSocket() {
    clearTimeout(heartbeatTimer);
    // Closing takes time. A late pong would restart the heartbeat and then reopen the socket, and
    // a late close event would be attributed to the next socket.
    socket.onclose = null;
    socket.onmessage = null;
    socket.onopen = null;
    socket.close();
    onClose();
  };
}

/** Keeps a socket open while the app is online and in the foreground. Returns a stop function. */
export function maintainSocket(options: SocketOptions): () => void {
  const { appState, network } = options.services;
  let closeSocket: (() => void) | undefined;

  // reconnecting-websocket never reconnects after close() during a backoff delay, so each change
  // creates a new instance. That also resets the backoff.
  function updateSocket() {
    closeSocket?.();
    closeSocket = appState.isForeground() && network.isOnline() ? openSocket(options) : undefined;
  }

  const unsubscribeFromAppState = appState.subscribe(updateSocket);
  const unsubscribeFromNetwork = network.subscribe(updateSocket);
  updateSocket();
  return () => {
    unsubscribeFromAppState();
    unsubscribeFromNetwork();
    closeSocket?.();
  };
}
