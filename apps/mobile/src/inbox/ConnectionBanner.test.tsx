import { act, screen } from "@testing-library/react-native";

import { renderWithProviders } from "../testing";
import { ConnectionBanner } from "./ConnectionBanner";

jest.useFakeTimers();

async function renderAndWait(elapsedMs: number) {
  const result = await renderWithProviders(<ConnectionBanner />);
  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
  return result;
}

test("stays hidden during a short connection attempt", async () => {
  await renderAndWait(4_000);

  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});

test("appears when the socket has not opened after 5 seconds", async () => {
  await renderAndWait(5_000);

  expect(screen.getByRole("alert")).toHaveTextContent("Connecting. New messages may be late.");
});

test("disappears when the socket opens", async () => {
  const { socket } = await renderAndWait(5_000);

  await socket.acceptConnection();

  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});
