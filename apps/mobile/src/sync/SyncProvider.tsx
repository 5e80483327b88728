import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";

import { useServices } from "../native";
import { useApi, useCatchUp, useShopStorage } from "../state";
import { type Replay, startReplay, type SyncedListener } from "./replay";
import { sendOperation } from "./sendOperation";
import { loadWriteQueue, type WriteQueue } from "./writeQueue";

interface Sync {
  listeners: Set<SyncedListener>;
  queue: WriteQueue;
  retryNow: () => void;
}

const SyncContext = createContext<Sync | null>(null);

function useLoadedQueue(): WriteQueue | undefined {
  const { files } = useServices();
  const storage = useShopStorage();
  const [result, setResult] = useState<{ error?: unknown; queue?: WriteQueue }>({});
  useEffect(() => {
    loadWriteQueue(storage, files).then(
      (queue) => setResult({ queue }),
      (error: unknown) => setResult({ error }),
    );
  }, [files, storage]);
  if (result.error) {
    throw result.error;
  }
  return result.queue;
}

interface SyncProviderProps {
  children: ReactNode;
}

/** Loads the shop's write queue before `children` render, and replays it while mounted. */
export function SyncProvider({ children }: SyncProviderProps) {
  const api = useApi();
  const { files, network } = useServices();
  const queue = useLoadedQueue();
  const replayRef = useRef<Replay>(null);
  const sync = useMemo<Sync | undefined>(
    () => queue && { listeners: new Set(), queue, retryNow: () => replayRef.current?.retryNow() },
    [queue],
  );

  // The children's effects run first, so their listeners receive the first response.
  useEffect(() => {
    if (sync === undefined) {
      return undefined;
    }
    replayRef.current = startReplay({
      checkServerHealth: () =>
        api.GET("/shop").then(
          () => true,
          () => false,
        ),
      network,
      onSynced: (operation, response) =>
        sync.listeners.forEach((listener) => listener(operation, response)),
      queue: sync.queue,
      sendOperation: (operation) => sendOperation(api, files, operation),
    });
    return replayRef.current.stop;
  }, [api, files, network, sync]);

  useCatchUp(() => sync?.retryNow());

  return sync ? <SyncContext value={sync}>{children}</SyncContext> : null;
}

export function useSync(): Sync {
  const sync = useContext(SyncContext);
  if (sync === null) {
    throw new Error("write queue hooks must be called inside SyncProvider");
  }
  return sync;
}
