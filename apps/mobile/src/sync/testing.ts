import { createFakeFileStore, createFakeStorage } from "../testing";
import type { OperationInput } from "./operations";
import { loadWriteQueue, type WriteQueue } from "./writeQueue";

/** Unless `overrides` says otherwise, the operation has an entity of its own. */
export function createOperationInput(
  title: string,
  overrides: Partial<OperationInput> = {},
): OperationInput {
  return {
    entityId: title,
    kind: "test",
    request: { body: { name: title }, method: "POST", path: "/products" },
    title,
    ...overrides,
  };
}

export async function createQueue(inputs: OperationInput[] = []) {
  const files = createFakeFileStore();
  const storage = createFakeStorage();
  const queue = await loadWriteQueue(storage, files);
  await queue.enqueueOperations(inputs);
  return { files, queue, storage };
}

export function listTitles(queue: WriteQueue): string[] {
  return queue.store.getState().operations.map((operation) => operation.title);
}

export function getOperation(queue: WriteQueue, title: string) {
  const operation = queue.store
    .getState()
    .operations.find((candidate) => candidate.title === title);
  if (operation === undefined) {
    throw new Error(`queue has no operation with title '${title}'`);
  }
  return operation;
}
