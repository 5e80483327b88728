import { useQuery } from "@tanstack/react-query";
import { act, waitFor } from "@testing-library/react-native";

import { NetworkError } from "../api";
import { renderHookWithProviders } from "../testing";
import { useCatchUp } from "./useCatchUp";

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

test("refetches a query that timed out when the socket opens", async () => {
  const queryFn = jest
    .fn<Promise<string>, []>()
    .mockRejectedValueOnce(new NetworkError("no response"))
    .mockResolvedValue("saved replies");
  const { result, socket } = await renderHookWithProviders(() => {
    const { data, isError } = useQuery({ queryFn, queryKey: ["test"] });
    return { data, isError };
  });
  await waitFor(() => expect(result.current.isError).toBe(true));

  await socket.acceptConnection();

  await waitFor(() => expect(result.current.data).toBe("saved replies"));
});
