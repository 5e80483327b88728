import { v4 as createUuid } from "uuid";
import { createStore, type StoreApi } from "zustand";

import type { FileStore, LocalFile } from "../native";
import { listDiscardedOperations, listWithDependants } from "./dependencies";
import type { OperationFailure, OperationInput, QueuedOperation } from "./operations";
import { type QueueStorage, readOperations, writeOperations } from "./queueStorage";

/** Each method resolves once the change is on disk, and changes nothing if it rejects. */
export interface WriteQueue {
  /** Removes `operation` and, if it is a creation, its dependants. */
  discardOperation(operation: QueuedOperation): Promise<void>;
  /**
   * Appends `inputs` atomically. A correction passes the blocked operations that it supersedes
   * as `replacedIds`; their dependants then follow `inputs`.
   */
  enqueueOperations(inputs: OperationInput[], replacedIds?: string[]): Promise<void>;
  removeOperation(operationId: string): Promise<void>;
  /** Without `failure`, the operation is sent again. */
  setFailure(operationId: string, failure: OperationFailure | undefined): Promise<void>;
  store: StoreApi<{ operations: QueuedOperation[] }>;
}

type Update = (operations: QueuedOperation[]) => QueuedOperation[];

function listLocalFiles(operations: QueuedOperation[]): LocalFile[] {
  return operations.flatMap((operation) => Object.values(operation.localFiles ?? {}));
}

function excludeIds(operations: QueuedOperation[], ids: string[]): QueuedOperation[] {
  return operations.filter((operation) => !ids.includes(operation.id));
}

function listIds(operations: QueuedOperation[]): string[] {
  return operations.map((operation) => operation.id);
}

function clearTransientFailure(operation: QueuedOperation): QueuedOperation {
  return operation.failure?.isTransient ? { ...operation, failure: undefined } : operation;
}

export async function loadWriteQueue(storage: QueueStorage, files: FileStore): Promise<WriteQueue> {
  const storedOperations = await readOperations(storage);
  const store = createStore(() => ({ operations: storedOperations.map(clearTransientFailure) }));
  let lastCommit = Promise.resolve();

  async function applyUpdate(update: Update): Promise<void> {
    const previousOperations = store.getState().operations;
    const operations = update(previousOperations);
    await writeOperations(storage, operations);
    store.setState({ operations });

    const usedUris = new Set(listLocalFiles(operations).map((file) => file.uri));
    const unusedFiles = listLocalFiles(previousOperations).filter(({ uri }) => !usedUris.has(uri));
    // A file that cannot be deleted only takes up space until sign-out.
    await Promise.allSettled(unusedFiles.map((file) => files.deleteFile(file)));
  }

  /** Runs updates one at a time, so that each starts from the result of the last. */
  function commitUpdate(update: Update): Promise<void> {
    const runUpdate = () => applyUpdate(update);
    lastCommit = lastCommit.then(runUpdate, runUpdate);
    return lastCommit;
  }

  return {
    discardOperation: (operation) =>
      commitUpdate((operations) =>
        excludeIds(operations, listIds(listDiscardedOperations(operations, operation))),
      ),
    enqueueOperations: (inputs, replacedIds = []) =>
      commitUpdate((operations) => {
        const createdAt = new Date().toISOString();
        const movedOperations = listWithDependants(operations, ({ id }) =>
          replacedIds.includes(id),
        );
        return [
          ...excludeIds(operations, listIds(movedOperations)),
          ...inputs.map((input) => ({ ...input, createdAt, id: createUuid() })),
          ...excludeIds(movedOperations, replacedIds),
        ];
      }),
    removeOperation: (operationId) =>
      commitUpdate((operations) => excludeIds(operations, [operationId])),
    setFailure: (operationId, failure) =>
      commitUpdate((operations) =>
        operations.map((operation) =>
          operation.id === operationId ? { ...operation, failure } : operation,
        ),
      ),
    store,
  };
}
