import { screen } from "@testing-library/react-native";

import { createZone } from "../delivery/testing";
import { renderOrderScreen } from "../orders/testing";
import { createFakeNetwork, fillField, findRequestBody, pressButton } from "../testing";
import { DeliveryZonesScreen } from "./DeliveryZonesScreen";

const SAVE_ROUTE = "PUT /delivery-zones/{zone_id}";
const routes = { "DELETE /delivery-zones/{zone_id}": null, [SAVE_ROUTE]: createZone() };

async function addZone(name: string, fee: string) {
  await pressButton("Add zone");
  await fillField("Zone name", name);
  await fillField("Fee", fee);
  await pressButton("Save");
}

test("saves a new zone with a fee in Khmer digits", async () => {
  const { api } = await renderOrderScreen(DeliveryZonesScreen, { routes });

  await addZone(" សៀមរាប ", "២,៥០");

  expect(await findRequestBody(api, SAVE_ROUTE)).toEqual({
    fee: "2.50",
    name: "សៀមរាប",
    usualTime: "",
  });
});

test("lists a zone added offline as not synced", async () => {
  const services = { network: createFakeNetwork({ isOnline: false }) };
  await renderOrderScreen(DeliveryZonesScreen, { services });

  await addZone("Kep", "2");

  expect(await screen.findByRole("button", { name: "Kep" })).toHaveTextContent(/Not synced/);
});

test("refuses a name that another zone has", async () => {
  await renderOrderScreen(DeliveryZonesScreen, { routes });
  await screen.findByText("Phnom Penh");

  await addZone("phnom  penh", "2");

  expect(await screen.findByText("You already have a zone with this name.")).toBeOnTheScreen();
});

test("shows an edited fee", async () => {
  await renderOrderScreen(DeliveryZonesScreen, { routes });
  await pressButton("Phnom Penh");
  await fillField("Fee", "0");

  await pressButton("Save");

  expect(await screen.findByText("Free")).toBeOnTheScreen();
});

test("removes a deleted zone", async () => {
  await renderOrderScreen(DeliveryZonesScreen, { routes });
  await pressButton("Phnom Penh");

  await pressButton("Delete zone");

  expect(await screen.findByText("No delivery zones yet")).toBeOnTheScreen();
});
