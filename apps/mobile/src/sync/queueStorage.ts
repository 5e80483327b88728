import type { ShopStorage } from "../state";
import type { QueuedOperation } from "./operations";

const STORAGE_KEY = "writeQueue";
/** Increment when `QueuedOperation` changes shape, and migrate older values in `readOperations`. */
const FORMAT_VERSION = 1;

export type QueueStorage = Pick<ShopStorage, "getItem" | "setItem">;

interface StoredQueue {
  operations: QueuedOperation[];
  version: number;
}

/** Rejects if the value is unreadable: an empty queue would overwrite it on the next write. */
export async function readOperations(storage: QueueStorage): Promise<QueuedOperation[]> {
  const value = await storage.getItem(STORAGE_KEY);
  if (value === null) {
    return [];
  }
  const { operations, version }: StoredQueue = JSON.parse(value);
  if (version !== FORMAT_VERSION) {
    throw new Error(`write queue has format version ${version}, expected ${FORMAT_VERSION}`);
  }
  return operations;
}

export function writeOperations(
  storage: QueueStorage,
  operations: QueuedOperation[],
): Promise<void> {
  const storedQueue: StoredQueue = { operations, version: FORMAT_VERSION };
  return storage.setItem(STORAGE_KEY, JSON.stringify(storedQueue));
}

export async function countQueuedOperations(storage: QueueStorage): Promise<number> {
  return (await readOperations(storage)).length;
}
