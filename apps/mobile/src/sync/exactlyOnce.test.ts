import fc from "fast-check";

import { createApiClient } from "../api";
import {
  createErrorResponse,
  createFakeApi,
  createFakeFileStore,
  createFakeNetwork,
  createFakeStorage,
  failConnection,
  type FakeRequest,
} from "../testing";
import { type Replay, startReplay } from "./replay";
import { sendOperation } from "./sendOperation";
import { createOperationInput, listTitles } from "./testing";
import { loadWriteQueue, type WriteQueue } from "./writeQueue";

const FAULTS = [
  "none",
  "dropRequest",
  "dropResponse",
  "serverError",
  "restartBeforeCommit",
  "restartAfterCommit",
] as const;
const NAMES = ["a", "b", "c", "d", "e", "f", "g", "h"];

interface Step {
  delayMs: number;
  hasRestart: boolean;
}

/** Enqueues one of `NAMES` per step against a server that applies each Idempotency-Key once. */
async function simulateSync(steps: Step[], faults: (typeof FAULTS)[number][]) {
  const files = createFakeFileStore();
  const storage = createFakeStorage();
  const remainingFaults = [...faults];
  const namesByKey = new Map<string | null, unknown>();
  const { fetch } = createFakeApi({ "POST /products": handleRequest });
  const api = createApiClient({ baseUrl: "https://api.test", fetch, token: "token" });
  let queue: WriteQueue = await loadWriteQueue(storage, files);
  let replay: Replay | undefined;

  async function restartApp() {
    replay?.stop();
    queue = await loadWriteQueue(storage, files);
    replay = startReplay({
      checkServerHealth: async () => true,
      network: createFakeNetwork(),
      onSynced() {},
      queue,
      sendOperation: (operation) => sendOperation(api, files, operation),
    });
  }

  async function handleRequest({ body, headers }: FakeRequest) {
    const fault = remainingFaults.shift() ?? "none";
    if (fault === "serverError") {
      return createErrorResponse(500, "internal_error");
    }
    if (fault !== "dropRequest" && fault !== "restartBeforeCommit") {
      namesByKey.set(headers.get("Idempotency-Key"), body.name);
    }
    if (fault.startsWith("restart")) {
      await restartApp();
    }
    return fault === "none" || fault === "restartAfterCommit" ? body : failConnection();
  }

  await restartApp();
  for (const [index, { delayMs, hasRestart }] of steps.entries()) {
    await queue.enqueueOperations([createOperationInput(NAMES[index] ?? "")]);
    await jest.advanceTimersByTimeAsync(delayMs);
    if (hasRestart) {
      await restartApp();
      await jest.advanceTimersByTimeAsync(0);
    }
  }
  await jest.runAllTimersAsync();
  return {
    appliedNames: [...namesByKey.values()],
    queuedNames: listTitles(await loadWriteQueue(storage, files)),
  };
}

test("each operation applies once and in order despite lost messages and restarts", async () => {
  const step = fc.record({ delayMs: fc.nat(3_000), hasRestart: fc.boolean() });
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: NAMES.length, minLength: NAMES.length }),
    fc.array(fc.constantFrom(...FAULTS), { maxLength: 30, size: "max" }),
    async (steps, faults) => {
      expect(await simulateSync(steps, faults)).toEqual({ appliedNames: NAMES, queuedNames: [] });
    },
  );

  await fc.assert(property, { numRuns: 100, seed: 1 });
});
