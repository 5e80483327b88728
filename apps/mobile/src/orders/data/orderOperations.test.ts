import { createI18n } from "../../i18n";
import { createOrder } from "../testing";
import {
  applyOrderOperations,
  buildCreateOperation,
  buildStatusOperation,
  buildUpdateOperation,
} from "./orderOperations";

const { t } = createI18n("en");

test("an unchanged order needs no operation", () => {
  expect(buildUpdateOperation(t, createOrder(), createOrder())).toBeNull();
});

test("a creation carries the time of the sale", () => {
  const { request } = buildCreateOperation(t, createOrder({ createdAt: "2026-03-01T23:30:00Z" }));

  expect(request).toMatchObject({ body: { createdAt: "2026-03-01T23:30:00Z" } });
});

test("a creation depends on its products", () => {
  expect(buildCreateOperation(t, createOrder()).dependsOn).toEqual(["product-1"]);
});

test("a payment depends on the order's products", () => {
  expect(buildStatusOperation(t, createOrder(), "paid").dependsOn).toEqual(["product-1"]);
});

test("an order keeps its new number while a later operation is still queued", () => {
  const operation = buildStatusOperation(t, { ...createOrder(), number: null }, "paid");

  const orders = applyOrderOperations([createOrder({ number: 7 })], [operation]);

  expect(orders).toMatchObject([{ number: 7, status: "paid" }]);
});
