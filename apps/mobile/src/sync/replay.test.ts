import { ApiError, NetworkError } from "../api";
import { MissingFileError } from "../native";
import { createFakeNetwork, PHOTO_FILE } from "../testing";
import type { OperationInput } from "./operations";
import { startReplay } from "./replay";
import { createOperationInput, createQueue, getOperation, listTitles } from "./testing";

const rejection = new ApiError(422, { code: "invalid_request" });
const first = createOperationInput("first");
const second = createOperationInput("second");

interface Scenario {
  /** The outcomes of the first requests. Later ones succeed. */
  errors?: Error[];
  inputs: OperationInput[];
  isOnline?: boolean;
  isServerHealthy?: boolean;
}

async function replayScenario({ errors = [], inputs, isOnline, isServerHealthy = true }: Scenario) {
  const { queue } = await createQueue(inputs);
  const network = createFakeNetwork({ isOnline });
  const sentTitles: string[] = [];
  const replay = startReplay({
    checkServerHealth: async () => isServerHealthy,
    network,
    onSynced() {},
    queue,
    async sendOperation({ title }) {
      const error = errors[sentTitles.length];
      sentTitles.push(title);
      if (error) {
        throw error;
      }
    },
  });
  await jest.advanceTimersByTimeAsync(0);
  return { network, queue, replay, sentTitles };
}

test("sends nothing while offline", async () => {
  const { sentTitles } = await replayScenario({ inputs: [first], isOnline: false });

  expect(sentTitles).toEqual([]);
});

test("sends in order when the network returns", async () => {
  const { network, sentTitles } = await replayScenario({
    inputs: [first, second],
    isOnline: false,
  });

  network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(sentTitles).toEqual(["first", "second"]);
});

test.each([
  new NetworkError("timeout"),
  new ApiError(401, {}),
  new ApiError(408, {}),
  new ApiError(429, {}),
  new ApiError(503, {}),
])("retries before the next operation after %s", async (error) => {
  const { sentTitles } = await replayScenario({ errors: [error], inputs: [first, second] });

  await jest.advanceTimersByTimeAsync(1_000);

  expect(sentTitles).toEqual(["first", "first", "second"]);
});

test("doubles the delay after each failure", async () => {
  const errors = Array<Error>(20).fill(new NetworkError("timeout"));
  const { sentTitles } = await replayScenario({ errors, inputs: [first] });

  await jest.advanceTimersByTimeAsync(1_000 + 2_000 + 4_000 + 8_000);

  expect(sentTitles).toHaveLength(5);
});

test("restarts the backoff when the network returns", async () => {
  const errors = Array<Error>(6).fill(new NetworkError("timeout"));
  const { network, queue } = await replayScenario({ errors, inputs: [first] });
  await jest.advanceTimersByTimeAsync(1_000 + 2_000 + 4_000 + 8_000);

  network.setOnline(true);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(listTitles(queue)).toEqual([]);
});

test("waits as long as a 429 asks", async () => {
  const errors = [new ApiError(429, { retryAfterSeconds: 30 })];
  const { sentTitles } = await replayScenario({ errors, inputs: [first] });

  await jest.advanceTimersByTimeAsync(29_000);

  expect(sentTitles).toEqual(["first"]);
});

test("does not retry after it is stopped", async () => {
  const { replay, sentTitles } = await replayScenario({
    errors: [new NetworkError("timeout")],
    inputs: [first],
  });

  replay.stop();
  await jest.runAllTimersAsync();

  expect(sentTitles).toEqual(["first"]);
});

test.each([
  ["invalid_request", rejection],
  ["missing_file", new MissingFileError(PHOTO_FILE)],
])("marks a rejected operation with the reason %s", async (code, error) => {
  const { queue } = await replayScenario({ errors: [error], inputs: [first] });

  expect(getOperation(queue, "first").failure).toEqual({ code });
});

test("a rejected creation blocks only its dependants", async () => {
  const inputs = [
    createOperationInput("photo", { isCreation: true }),
    createOperationInput("product", { dependsOn: ["photo"], isCreation: true }),
    createOperationInput("sale", { dependsOn: ["product"] }),
    createOperationInput("unrelated"),
  ];

  const { sentTitles } = await replayScenario({ errors: [rejection], inputs });

  expect(sentTitles).toEqual(["photo", "unrelated"]);
});

test("a rejected edit blocks later edits of the product but not its sale", async () => {
  const inputs = [
    createOperationInput("edit", { entityId: "product" }),
    createOperationInput("later edit", { entityId: "product" }),
    createOperationInput("sale", { dependsOn: ["product"] }),
  ];

  const { queue } = await replayScenario({ errors: [rejection], inputs });

  expect(listTitles(queue)).toEqual(["edit", "later edit"]);
});

test("a sale waits for a blocked edit that blocks its dependants", async () => {
  const inputs = [
    createOperationInput("edit", { entityId: "product" }),
    createOperationInput("stock count", { blocksDependants: true, entityId: "product" }),
    createOperationInput("sale", { dependsOn: ["product"] }),
  ];

  const { sentTitles } = await replayScenario({ errors: [rejection], inputs });

  expect(sentTitles).toEqual(["edit"]);
});

describe("an operation that gets eight server errors", () => {
  const errors = Array<Error>(8).fill(new ApiError(500, { code: "internal_error" }));

  test("is marked as failed", async () => {
    const { queue } = await replayScenario({ errors, inputs: [first] });

    await jest.runAllTimersAsync();

    expect(getOperation(queue, "first").failure).toEqual({
      code: "internal_error",
      isTransient: true,
    });
  });

  test("no longer blocks an unrelated operation", async () => {
    const { queue } = await replayScenario({ errors, inputs: [first, second] });

    await jest.runAllTimersAsync();

    expect(listTitles(queue)).toEqual(["first"]);
  });

  test("is retried until it syncs if the whole server was down", async () => {
    const { queue } = await replayScenario({ errors, inputs: [first], isServerHealthy: false });

    await jest.runAllTimersAsync();

    expect(listTitles(queue)).toEqual([]);
  });
});

describe("a request that keeps timing out", () => {
  const errors = Array<Error>(2).fill(new NetworkError("timeout"));
  const upload = createOperationInput("upload", { request: { file: PHOTO_FILE } });

  test("no longer blocks a sale if it is an upload", async () => {
    const { sentTitles } = await replayScenario({
      errors,
      inputs: [upload, createOperationInput("sale")],
    });

    await jest.runAllTimersAsync();

    expect(sentTitles).toEqual(["upload", "upload", "sale"]);
  });

  test.each([
    ["it is not an upload", { inputs: [first] }],
    ["the server answers no other request", { inputs: [upload], isServerHealthy: false }],
  ])("is retried until it syncs if %s", async (_name, scenario) => {
    const { queue } = await replayScenario({ errors, ...scenario });

    await jest.runAllTimersAsync();

    expect(listTitles(queue)).toEqual([]);
  });
});
