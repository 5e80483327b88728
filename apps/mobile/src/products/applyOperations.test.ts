import type { QueuedOperation } from "../sync";
import { createOperationInput } from "../sync/testing";
import { createFakeServices } from "../testing";
import { applyOperations } from "./applyOperations";
import { EMPTY_CATALOGUE } from "./catalogue";
import { createProduct } from "./testing";

const sale: QueuedOperation = {
  ...createOperationInput("sale", {
    metadata: { soldItems: [{ optionLabels: [], productId: "product-1", qty: 2 }] },
  }),
  createdAt: "2026-06-01T03:00:00Z",
  id: "operation-1",
};
const catalogue = { ...EMPTY_CATALOGUE, products: [createProduct({ stock: 5 })] };
const options = { files: createFakeServices().files, shopId: "shop-1" };

test("a synced sale that is still queued does not reduce the stock again", () => {
  const products = applyOperations({ ...catalogue, lastOperationId: sale.id }, [sale], options);

  expect(products).toMatchObject([{ stock: 5 }]);
});

test("a rejected sale does not reduce the stock", () => {
  const products = applyOperations(catalogue, [{ ...sale, failure: { code: null } }], options);

  expect(products).toMatchObject([{ stock: 5 }]);
});
