import { act, screen } from "@testing-library/react-native";

import { renderWithProviders } from "../testing";
import { hideStaleToast, showToast } from "./toasts";

beforeEach(async () => {
  await renderWithProviders(<></>);
  await act(async () => showToast("Saved"));
});

test("hideStaleToast keeps a toast that was just shown", async () => {
  await act(async () => hideStaleToast());

  expect(screen.getByText("Saved")).toBeOnTheScreen();
});

test("hideStaleToast hides a toast that has been visible for a second", async () => {
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  await act(async () => hideStaleToast());

  expect(screen.queryByText("Saved")).not.toBeOnTheScreen();
});
