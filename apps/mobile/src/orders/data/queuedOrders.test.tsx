import { act, screen, waitFor } from "@testing-library/react-native";

import {
  createErrorResponse,
  createPage,
  type FakeRoutes,
  fillField,
  pressButton,
} from "../../testing";
import { OrderDetail } from "../detail/OrderDetail";
import { OrderEditor } from "../editor/OrderEditor";
import { OrderList } from "../list/OrderList";
import { addProduct, createOrder, renderOrderScreen } from "../testing";
import { useOrdersByStatus } from "./queries";

/** The Pending tab above an editor of its first order, or of a new one. */
function ListWithEditor() {
  const [order] = useOrdersByStatus("pending").orders;
  return (
    <>
      <OrderList onSelect={jest.fn()} status="pending" />
      <OrderEditor key={JSON.stringify(order)} onSaved={jest.fn()} order={order} />
    </>
  );
}

function PaidListWithDetail() {
  return (
    <>
      <OrderList onSelect={jest.fn()} status="paid" />
      <OrderDetail order={createOrder()} />
    </>
  );
}

async function saveOrderOffline(routes?: FakeRoutes) {
  const app = await renderOrderScreen(ListWithEditor, { routes });
  await addProduct("Silk scarf");
  await act(async () => app.services.network.setOnline(false));
  await pressButton("Save");
  return app;
}

test("an offline order is listed at once as not synced", async () => {
  await saveOrderOffline();

  expect(await screen.findByRole("button", { name: "Not synced" })).toHaveTextContent(/\$10\.80/);
});

test("an offline order survives a restart", async () => {
  const { services, unmount } = await saveOrderOffline();
  await screen.findByText("Not synced");
  await unmount();

  await renderOrderScreen(ListWithEditor, { services });

  expect(await screen.findByText("1 × Silk scarf")).toBeOnTheScreen();
});

test("an offline order gets its number on sync", async () => {
  const { services } = await saveOrderOffline();

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText(/^#7 · Walk-in/)).toBeOnTheScreen();
});

test("a saved order cannot be saved again while its editor closes", async () => {
  const onSaved = jest.fn();
  await renderOrderScreen(() => <OrderEditor onSaved={onSaved} />);
  await addProduct("Silk scarf");
  await pressButton("Save");
  await waitFor(() => expect(onSaved).toHaveBeenCalled());

  await pressButton("Save");

  expect(onSaved).toHaveBeenCalledTimes(1);
});

test("an order marked paid offline moves to the Paid tab", async () => {
  const { services } = await renderOrderScreen(PaidListWithDetail);
  await act(async () => services.network.setOnline(false));

  await pressButton("Mark paid");

  expect(await screen.findByText(/^#7 · Chat/)).toBeOnTheScreen();
});

test("correcting a rejected order sends its creation again", async () => {
  const { api, services } = await saveOrderOffline({
    "POST /orders": createErrorResponse(404, "not_found"),
  });
  await act(async () => services.network.setOnline(true));
  await screen.findByText("Sync failed");

  await fillField("Note", "Corrected");
  await pressButton("Save");

  await waitFor(() => expect(api.getRequests("POST /orders")[1]?.body.note).toBe("Corrected"));
});

test("correcting a rejected edit also sends the rejected changes", async () => {
  const route = "PATCH /orders/{order_id}";
  const { api } = await renderOrderScreen(ListWithEditor, {
    routes: {
      "GET /orders": createPage([createOrder()]),
      [route]: createErrorResponse(404, "not_found"),
    },
  });
  await screen.findByDisplayValue("Street 271");
  await fillField("Address", "Toul Kork");
  await pressButton("Save");
  await screen.findByText("Sync failed");

  await fillField("Note", "Corrected");
  await pressButton("Save");

  await waitFor(() =>
    expect(api.getRequests(route)[1]?.body).toMatchObject({
      note: "Corrected",
      recipientAddress: "Toul Kork",
    }),
  );
});
