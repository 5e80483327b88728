import type { Network } from "../native";
import { findNextOperation } from "./dependencies";
import type { OperationFailure, QueuedOperation } from "./operations";
import { calculateRetryDelayMs, getAttemptLimit, getRejection } from "./retryPolicy";
import type { WriteQueue } from "./writeQueue";

export type SyncedListener = (operation: QueuedOperation, response: unknown) => void;

interface ReplayOptions {
  /** Resolves with whether the server answers other requests. */
  checkServerHealth: () => Promise<boolean>;
  network: Network;
  /** Called before the operation leaves the queue. A restart in between repeats the call. */
  onSynced: SyncedListener;
  queue: WriteQueue;
  sendOperation: (operation: QueuedOperation) => Promise<unknown>;
}

export interface Replay {
  /** Resets the backoff and sends at once. */
  retryNow(): void;
  stop(): void;
}

/** Sends the queue's operations one at a time, in order, until it is stopped. */
export function startReplay(options: ReplayOptions): Replay {
  const { checkServerHealth, network, onSynced, queue, sendOperation } = options;
  let isSending = false;
  let isStopped = false;
  let failureCount = 0;
  /** The consecutive failures during which the server answered other requests. */
  let isolatedFailureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Returns null if the operation is to be retried before any other, as during an outage. */
  async function classifyError(
    error: unknown,
    operation: QueuedOperation,
  ): Promise<OperationFailure | null> {
    const limit = getAttemptLimit(error, operation);
    if (limit === null) {
      return getRejection(error);
    }
    isolatedFailureCount = (await checkServerHealth()) ? isolatedFailureCount + 1 : 0;
    return isolatedFailureCount < limit.maxAttempts
      ? null
      : { code: limit.code, isTransient: true };
  }

  // After stop() a newer queue may own the stored value, so a late response must not write to it.
  async function syncOperation(operation: QueuedOperation): Promise<void> {
    try {
      const response = await sendOperation(operation);
      if (!isStopped) {
        onSynced(operation, response);
        await queue.removeOperation(operation.id);
      }
    } catch (error) {
      const failure = await classifyError(error, operation);
      if (failure === null || isStopped) {
        throw error;
      }
      await queue.setFailure(operation.id, failure);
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
      isolatedFailureCount = 0;
    } catch (error) {
      scheduleRetry(error);
    }
    isSending = false;
    void sendNextOperation();
  }

  function scheduleRetry(error: unknown): void {
    if (!isStopped) {
      failureCount += 1;
      retryTimer = setTimeout(resumeSending, calculateRetryDelayMs(error, failureCount));
    }
  }

  function resumeSending(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    void sendNextOperation();
  }

  function retryNow(): void {
    // A request that is still pending on the old connection then gets the shortest delay.
    failureCount = 0;
    resumeSending();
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
