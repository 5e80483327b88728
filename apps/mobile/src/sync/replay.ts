import type { Network } from "../native";
import { findNextOperation } from "./dependencies";
import type { QueuedOperation } from "./operations";
import { calculateRetryDelayMs, getRejection } from "./retryPolicy";
import type { WriteQueue } from "./writeQueue";

export type SyncedListener = (operation: QueuedOperation, response: unknown) => void;

interface ReplayOptions {
  network: Network;
  /** Called before the operation leaves the queue. A restart in between repeats the call. */
  onSynced: SyncedListener;
  queue: WriteQueue;
  sendOperation: (operation: QueuedOperation) => Promise<unknown>;
}

export interface Replay {
  /** Cancels the backoff and sends at once. */
  retryNow(): void;
  stop(): void;
}

/** Sends the queue's operations one at a time, in order, until it is stopped. */
export function startReplay({ network, onSynced, queue, sendOperation }: ReplayOptions): Replay {
  let isSending = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // After stop() a newer queue may own the stored value, so a late response must not write to it.
  async function syncOperation(operation: QueuedOperation): Promise<void> {
    try {
      const response = await sendOperation(operation);
      if (!isStopped) {
        onSynced(operation, response);
        await queue.removeOperation(operation.id);
      }
    } catch (error) {
      const rejection = getRejection(error);
      if (rejection === null || isStopped) {
        throw error;
      }
      await queue.setFailure(operation.id, rejection);
    }
  }

  async function sendNextOperation(): Promise<void> {
    if (isStopped || isSending || retryTimer !== undefined || !network.isOnline()) {
      return;
    }
    const operation = findNextOperation(queue.store.getState().operations);
    if (operation === undefined) {
      return;
    }
    isSending = true;
    try {
      await syncOperation(operation);
      failureCount = 0;
    } catch (error) {
      scheduleRetry(error);
    }
    isSending = false;
    void sendNextOperation();
  }

  function scheduleRetry(error: unknown): void {
    if (!isStopped) {
      failureCount += 1;
      retryTimer = setTimeout(retryNow, calculateRetryDelayMs(error, failureCount));
    }
  }

  function retryNow(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    void sendNextOperation();
  }

  const unsubscribeFromQueue = queue.store.subscribe(sendNextOperation);
  const unsubscribeFromNetwork = network.subscribe(retryNow);
  void sendNextOperation();

  return {
    retryNow,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribeFromQueue();
      unsubscribeFromNetwork();
    },
  };
}
