import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from "react";

import { isTransientError, maintainSocket } from "../api";
import { useServices } from "../native";
import type { RealtimeEvent } from "../protocol";
import { refetchFailedQueries } from "./queryClient";
import { useSession } from "./SessionProvider";

const CATCH_UP_RETRY_DELAY_MS = 5_000;

type EventData = { [Event in RealtimeEvent as Event["type"]]: Event["data"] };
type Notification = RealtimeEvent | { type: "socket.open" };
type Listener = (notification: Notification) => void;

const ListenersContext = createContext<Set<Listener> | null>(null);
const IsSocketOpenContext = createContext(false);

interface RealtimeProviderProps {
  children: ReactNode;
}

export function RealtimeProvider({ children }: RealtimeProviderProps) {
  const services = useServices();
  const { api, queryClient, token } = useSession();
  const [listeners] = useState(() => new Set<Listener>());
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (token === null) {
      return undefined;
    }
    const notifyListeners: Listener = (notification) =>
      listeners.forEach((listener) => listener(notification));
    return maintainSocket({
      onClose: () => setIsOpen(false),
      onEvent: notifyListeners,
      // A socket does not report the status of a refused handshake. A 401 here ends the session.
      onFailure: () => api.GET("/shop").catch(() => {}),
      onOpen() {
        setIsOpen(true);
        notifyListeners({ type: "socket.open" });
        void refetchFailedQueries(queryClient);
      },
      services,
      token,
    });
  }, [api, listeners, queryClient, services, token]);

  return (
    <ListenersContext value={listeners}>
      <IsSocketOpenContext value={isOpen}>{children}</IsSocketOpenContext>
    </ListenersContext>
  );
}

export function useIsSocketOpen(): boolean {
  return useContext(IsSocketOpenContext);
}

function useNotifications(listener: Listener): void {
  const listeners = useContext(ListenersContext);
  if (listeners === null) {
    throw new Error("realtime hooks must be called inside RealtimeProvider");
  }
  const handleNotification = useEffectEvent(listener);
  useEffect(() => {
    const subscription: Listener = (notification) => handleNotification(notification);
    listeners.add(subscription);
    return () => void listeners.delete(subscription);
  }, [listeners]);
}

/** Calls `handler` with the `data` of each socket event of `type`. */
export function useRealtimeEvent<Type extends keyof EventData>(
  type: Type,
  handler: (data: EventData[Type]) => void,
): void {
  useNotifications((notification) => {
    if (notification.type !== "socket.open" && notification.type === type) {
      handler(notification.data as EventData[Type]);
    }
  });
}

/**
 * Calls `handler` each time the socket opens, to fetch the changes that it did not deliver.
 * That includes the first time, because a response can predate the first connection.
 * After a transient error, `handler` is called again until it succeeds.
 */
export function useCatchUp(handler: () => unknown): void {
  const { appState, network } = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const runHandler = useEffectEvent(async () => handler());

  useNotifications(({ type }) => {
    if (type === "socket.open") {
      setAttemptCount((count) => count + 1);
    }
  });

  useEffect(() => {
    if (attemptCount === 0 || !network.isOnline() || !appState.isForeground()) {
      return undefined;
    }
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    runHandler().catch((error: unknown) => {
      if (isCurrent && isTransientError(error)) {
        retryTimer = setTimeout(
          () => setAttemptCount((count) => count + 1),
          CATCH_UP_RETRY_DELAY_MS,
        );
      }
    });
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [appState, attemptCount, network]);
}
