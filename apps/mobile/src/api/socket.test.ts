import { createEnvironment } from "../testing";
import { maintainSocket } from "./socket";

async function openConnection() {
  const {
    services,
    socket: { sockets },
  } = createEnvironment();
  const listeners = {
    onClose: jest.fn(),
    onEvent: jest.fn(),
    onFailure: jest.fn(),
    onOpen: jest.fn(),
  };
  const stopSocket = maintainSocket({ ...listeners, services, token: "token-1" });
  await jest.advanceTimersByTimeAsync(0);
  sockets[0]?.acceptHandshake();
  return { ...listeners, services, sockets, stopSocket };
}

beforeEach(() => {
  jest.spyOn(Math, "random").mockReturnValue(0.5);
});

afterEach(() => {
  jest.restoreAllMocks();
});

test("delivers a parsed event", async () => {
  const { onEvent, sockets } = await openConnection();

  sockets[0]?.receiveMessage('{"type":"draft.ready","data":{"id":"draft-1"}}');

  expect(onEvent.mock.calls).toEqual([[{ data: { id: "draft-1" }, type: "draft.ready" }]]);
});

test("sends a ping after 15 seconds", async () => {
  const { sockets } = await openConnection();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(sockets[0]?.sentMessages).toEqual(["ping"]);
});

test("keeps a connection that answers the ping", async () => {
  const { sockets } = await openConnection();
  await jest.advanceTimersByTimeAsync(15_000);

  sockets[0]?.receiveMessage("pong");
  await jest.advanceTimersByTimeAsync(14_000);

  expect(sockets.map((socket) => socket.isClosed())).toEqual([false]);
});

test("replaces a connection that does not answer the ping within 10 seconds", async () => {
  const { sockets } = await openConnection();

  await jest.advanceTimersByTimeAsync(25_100);

  expect(sockets.map((socket) => socket.isClosed())).toEqual([true, false]);
});

test.each([
  { elapsedMs: 1_900, expectedCount: 2 },
  { elapsedMs: 2_000, expectedCount: 3 },
])(
  "doubles the delay: $expectedCount sockets $elapsedMs ms after the second failure",
  async ({ elapsedMs, expectedCount }) => {
    const { sockets } = await openConnection();
    sockets[0]?.close(1006);
    await jest.advanceTimersByTimeAsync(1_000);

    sockets[1]?.close(1006);
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(sockets).toHaveLength(expectedCount);
  },
);

test.each([
  { expectedCount: 2, random: 0 },
  { expectedCount: 1, random: 0.9 },
])(
  "jitters the delay: $expectedCount sockets after 500 ms when Math.random is $random",
  async ({ expectedCount, random }) => {
    jest.spyOn(Math, "random").mockReturnValue(random);
    const { sockets } = await openConnection();

    sockets[0]?.close(1006);
    await jest.advanceTimersByTimeAsync(500);

    expect(sockets).toHaveLength(expectedCount);
  },
);

test("stays closed in the background", async () => {
  const { services, sockets } = await openConnection();

  services.appState.setForeground(false);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(sockets.map((socket) => socket.isClosed())).toEqual([true]);
});

test("reconnects at once in the foreground", async () => {
  const { services, sockets } = await openConnection();
  services.appState.setForeground(false);

  services.appState.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets.map((socket) => socket.isClosed())).toEqual([true, false]);
});

test("skips the backoff delay when the network returns", async () => {
  const { services, sockets } = await openConnection();
  sockets[0]?.close(1006);
  services.network.setOnline(false);

  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets.map((socket) => socket.isClosed())).toEqual([true, false]);
});

test("reports a socket that the server closes as a failure", async () => {
  const { onFailure, sockets } = await openConnection();

  sockets[0]?.close(4401);

  expect(onFailure).toHaveBeenCalledTimes(1);
});

test("does not report entering the background as a failure", async () => {
  const { onFailure, services } = await openConnection();

  services.appState.setForeground(false);

  expect(onFailure).not.toHaveBeenCalled();
});

test("does not reconnect after it is stopped", async () => {
  const { services, sockets, stopSocket } = await openConnection();

  stopSocket();
  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(sockets.map((socket) => socket.isClosed())).toEqual([true]);
});
