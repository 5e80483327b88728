import { act } from "@testing-library/react-native";

import { NetworkError } from "../api";
import { renderHookWithProviders } from "../testing";
import { useCatchUp } from "./RealtimeProvider";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("catches up each time the socket opens", async () => {
  const handler = jest.fn();
  const { socket } = await renderHookWithProviders(() => useCatchUp(handler));
  await socket.acceptConnection();

  await socket.closeConnection();
  await socket.acceptConnection();

  expect(handler).toHaveBeenCalledTimes(2);
});

test("repeats a catch-up that failed on the network", async () => {
  const handler = jest.fn().mockRejectedValueOnce(new NetworkError("no response"));
  const { socket } = await renderHookWithProviders(() => useCatchUp(handler));
  await socket.acceptConnection();

  await act(() => jest.advanceTimersByTimeAsync(5_000));

  expect(handler).toHaveBeenCalledTimes(2);
});
