import type { QueuedOperation } from "./operations";

type Operations = readonly QueuedOperation[];

/**
 * Returns the operations that match `isRoot` and those that must not be sent before them: later
 * operations on the same entity, and operations that need an entity that they create or block.
 */
export function listWithDependants(
  operations: Operations,
  isRoot: (operation: QueuedOperation) => boolean,
): QueuedOperation[] {
  const changedIds = new Set<string>();
  const awaitedIds = new Set<string>();
  const matches = [];
  for (const operation of operations) {
    const { blocksDependants, dependsOn = [], entityId, isCreation } = operation;
    if (
      isRoot(operation) ||
      changedIds.has(entityId) ||
      dependsOn.some((id) => awaitedIds.has(id))
    ) {
      matches.push(operation);
      changedIds.add(entityId);
      if (isCreation || blocksDependants) {
        awaitedIds.add(entityId);
      }
    }
  }
  return matches;
}

/** Returns the rejected operations and their dependants. The server has applied none of them. */
export function listBlockedOperations(operations: Operations): QueuedOperation[] {
  return listWithDependants(operations, (operation) => operation.failure !== undefined);
}

export function findNextOperation(operations: Operations): QueuedOperation | undefined {
  const blockedOperations = new Set(listBlockedOperations(operations));
  return operations.find((operation) => !blockedOperations.has(operation));
}

/** Discarding a creation also discards its dependants, which could only be rejected. */
export function listDiscardedOperations(
  operations: Operations,
  target: QueuedOperation,
): QueuedOperation[] {
  return target.isCreation
    ? listWithDependants(operations, ({ id }) => id === target.id)
    : [target];
}
