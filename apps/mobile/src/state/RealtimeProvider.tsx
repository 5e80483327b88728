import { createContext, type ReactNode, useContext, useEffect, useState } from "react";

import { maintainSocket } from "../api";
import { useServices } from "../native";
import type { RealtimeEvent } from "../protocol";
import { refetchFailedQueries } from "./queryClient";
import { useSession } from "./SessionProvider";
import { useListener } from "./useListener";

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

export function useNotifications(listener: Listener): void {
  const listeners = useContext(ListenersContext);
  if (listeners === null) {
    throw new Error("realtime hooks must be called inside RealtimeProvider");
  }
  useListener(listeners, listener);
}

/** Calls `handler` with the `data` of each socket event of `type`. */
export function useRealtimeEvent<Type extends keyof EventData>(
  type: Type,
  handler: (data: EventData[Type]) => void,
): void {
  useNotifications((notification) => {
    if (notification.type !== "socket.open" && notification.type === type) {
      // TypeScript does not narrow a union by a generic discriminant.
      handler(notification.data as EventData[Type]);
    }
  });
}
