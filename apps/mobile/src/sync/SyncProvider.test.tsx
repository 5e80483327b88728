import { act, waitFor } from "@testing-library/react-native";

import {
  createErrorResponse,
  createFakeNetwork,
  getLargestValueSize,
  renderHookWithProviders,
  type RenderOptions,
} from "../testing";
import { useWriteQueue } from "./hooks";
import type { OperationInput } from "./operations";
import { SyncProvider } from "./SyncProvider";
import { createOperationInput, listTitles } from "./testing";

const offline = { services: { network: createFakeNetwork({ isOnline: false }) } };

async function renderQueue(inputs: OperationInput[], options: RenderOptions) {
  const view = await renderHookWithProviders(useWriteQueue, { ...options, wrapper: SyncProvider });
  await act(() => view.result.current.enqueueOperations(inputs));
  return { ...view, queue: view.result.current };
}

test("sends an operation from before a restart", async () => {
  const { services, unmount } = await renderQueue([createOperationInput("Scarf")], offline);
  await unmount();

  const { api } = await renderQueue([], {
    routes: { "POST /products": {} },
    services: { ...services, network: createFakeNetwork() },
  });

  await waitFor(() =>
    expect(api.getRequests("POST /products")).toMatchObject([{ body: { name: "Scarf" } }]),
  );
});

test("does not give another shop the operations", async () => {
  const { services, unmount } = await renderQueue([createOperationInput("Scarf")], offline);
  await unmount();

  const { queue } = await renderQueue([], { services, shop: { id: "shop-2" } });

  expect(listTitles(queue)).toEqual([]);
});

test("counts the deletion of a missing entity as synced", async () => {
  const deletion = createOperationInput("deletion", {
    request: { method: "DELETE", path: "/products/1" },
  });

  const { queue } = await renderQueue([deletion], {
    routes: { "DELETE /products/{product_id}": createErrorResponse(404, "not_found") },
  });

  await waitFor(() => expect(listTitles(queue)).toEqual([]));
});

test("stores a 6 MB queue in values under 1 MB", async () => {
  const inputs = Array<OperationInput>(2_000).fill(createOperationInput("ក".repeat(330)));

  const { services } = await renderQueue(inputs, offline);

  expect(getLargestValueSize(services.keyValueStorage)).toBeLessThan(1_000_000);
});
