import { screen } from "@testing-library/react-native";
import { ErrorBoundary } from "react-error-boundary";
import { Text } from "react-native";

import { createShopStorage } from "../state/shopStorage";
import { createFakeStorage, renderWithProviders } from "../testing";
import { ChatProvider } from "./ChatProvider";

test("throws when the stored outbox cannot be read, so that no write replaces it", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const keyValueStorage = createFakeStorage();
  await createShopStorage(keyValueStorage, "shop-1").setItem("outbox", "{");

  await renderWithProviders(
    <ErrorBoundary fallback={<Text>Crashed</Text>}>
      <ChatProvider>{null}</ChatProvider>
    </ErrorBoundary>,
    { services: { keyValueStorage } },
  );

  expect(await screen.findByText("Crashed")).toBeOnTheScreen();
});
