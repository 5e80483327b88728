import { act, screen } from "@testing-library/react-native";

import { renderWithProviders } from "../testing";
import { OfflineBanner } from "./OfflineBanner";

async function renderBanner(elapsedMs: number) {
  const result = await renderWithProviders(<OfflineBanner />);
  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
  return result;
}

test("stays hidden during a short connection attempt", async () => {
  await renderBanner(4_000);

  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});

test("appears when the socket has not opened after 5 seconds", async () => {
  await renderBanner(5_000);

  expect(screen.getByRole("alert")).toHaveTextContent("Connecting, showing saved data");
});

test("disappears when the socket opens", async () => {
  const { socket } = await renderBanner(5_000);

  await socket.acceptConnection();

  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});
