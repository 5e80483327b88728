import { screen } from "@testing-library/react-native";
import { useEffect } from "react";

import { type OperationInput, SyncProvider, useWriteQueue } from "../sync";
import { createOperationInput } from "../sync/testing";
import {
  createErrorResponse,
  createFakeDialogs,
  pressButton,
  type RenderOptions,
  renderScreen,
} from "../testing";
import { SyncScreen } from "./SyncScreen";

const OPERATIONS: OperationInput[] = [
  createOperationInput("Add scarf", {
    editorRoute: { name: "ProductEditor", params: { productId: "scarf" } },
    entityId: "scarf",
    isCreation: true,
  }),
  createOperationInput("Sell scarf", { dependsOn: ["scarf"] }),
];

function FilledSyncScreen() {
  const queue = useWriteQueue();
  useEffect(() => void queue.enqueueOperations(OPERATIONS), [queue]);
  return <SyncScreen />;
}

async function renderRejection(options?: RenderOptions) {
  const routes = { "POST /products": createErrorResponse(422, "invalid_discount") };
  const view = await renderScreen(FilledSyncScreen, { routes, wrapper: SyncProvider, ...options });
  await screen.findByRole("button", { name: "Discard" });
  return view;
}

test("explains a rejection in the seller's words", async () => {
  await renderRejection();

  expect(screen.getByText("A discount can't be more than 100%.")).toBeOnTheScreen();
});

test("marks the operation that the rejection blocks", async () => {
  await renderRejection();

  expect(screen.getByText("Waiting for a failed change above")).toBeOnTheScreen();
});

test("Correct opens the operation's editor", async () => {
  const { getCurrentRoute } = await renderRejection();

  await pressButton("Correct");

  expect(getCurrentRoute()).toEqual({ name: "ProductEditor", params: { productId: "scarf" } });
});

test("Retry sends the operation and its dependant", async () => {
  const { api } = await renderRejection();
  api.setRoute("POST /products", {});

  await pressButton("Retry");

  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
});

test("Discard warns about the dependant", async () => {
  const { services } = await renderRejection();

  await pressButton("Discard");

  expect(services.dialogs.confirmations[0]?.message).toContain("1 later change needs it");
});

test("a cancelled Discard keeps the operation", async () => {
  await renderRejection({ services: { dialogs: createFakeDialogs({ isConfirmed: false }) } });

  await pressButton("Discard");

  expect(screen.getByText("Add scarf")).toBeOnTheScreen();
});
