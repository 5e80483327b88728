import { screen } from "@testing-library/react-native";

import { createShopStorage } from "../state/shopStorage";
import { countQueuedOperations } from "../sync";
import { createOperationInput } from "../sync/testing";
import { loadWriteQueue } from "../sync/writeQueue";
import {
  createErrorResponse,
  createFakeDialogs,
  createFakeServices,
  createShop,
  createSignedInSession,
} from "../testing";
import { renderApp } from "../testing/renderApp";

interface Scenario {
  isConfirmed?: boolean;
  queuedTitles?: string[];
  shopResponse?: object;
}

/** The session of shop-1 expires, and an account whose shop is `shopResponse` signs in. */
async function signInAfterExpiry({
  isConfirmed,
  queuedTitles = ["Sell scarf"],
  shopResponse = createShop({ id: "shop-2" }),
}: Scenario) {
  const services = createFakeServices({ dialogs: createFakeDialogs({ isConfirmed }) });
  const session = (await createSignedInSession(services)).getState();
  const storage = createShopStorage(services.keyValueStorage, "shop-1");
  const queue = await loadWriteQueue(storage, services.files);
  await queue.enqueueOperations(queuedTitles.map((title) => createOperationInput(title)));
  await session.expireSession();
  await session.signIn("second-token");
  await renderApp({ routes: { "GET /shop": shopResponse }, services });
  return { confirmations: services.dialogs.confirmations, storage };
}

test.each([
  ["another shop", createShop({ id: "shop-2" })],
  ["a new account", createErrorResponse(404, "shop_not_found")],
])("cancelling the sign-in of %s keeps the previous queue", async (_name, shopResponse) => {
  const { storage } = await signInAfterExpiry({ isConfirmed: false, shopResponse });

  await screen.findByLabelText("Email");

  expect(await countQueuedOperations(storage)).toBe(1);
});

test("confirming erases the previous queue", async () => {
  const { storage } = await signInAfterExpiry({ isConfirmed: true });

  await screen.findByLabelText("Settings");

  expect(await countQueuedOperations(storage)).toBe(0);
});

test.each([
  ["the same shop signs in", { shopResponse: createShop() }],
  ["nothing is unsynced", { queuedTitles: [] }],
])("does not ask when %s", async (_name, scenario) => {
  const { confirmations } = await signInAfterExpiry(scenario);

  await screen.findByLabelText("Settings");

  expect(confirmations).toEqual([]);
});
