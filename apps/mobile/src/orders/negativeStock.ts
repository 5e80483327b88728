import { getCombinationStock } from "../products";
import type { NegativeStockResponse, OrderLineResponse, ProductResponse } from "../protocol";
import { formatItemName } from "./orderLabels";

type SoldLine = Pick<OrderLineResponse, "optionLabels" | "productId" | "qty">;

/** Predicts which product and combination stocks are below zero once `lines` are paid. */
export function listNegativeStocks(
  lines: SoldLine[],
  products: ProductResponse[],
): NegativeStockResponse[] {
  const levels = new Map<string, NegativeStockResponse>();

  function reduceLevel(initialLevel: NegativeStockResponse, qty: number) {
    const key = JSON.stringify([initialLevel.productId, initialLevel.optionLabels]);
    const level = levels.get(key) ?? initialLevel;
    levels.set(key, { ...level, stock: level.stock - qty });
  }

  for (const { optionLabels, productId, qty } of lines) {
    const product = products.find(({ id }) => id === productId);
    if (product === undefined) {
      continue;
    }
    const { name, stock } = product;
    const combinationStock = getCombinationStock(product, optionLabels);
    if (stock !== null) {
      reduceLevel({ name, optionLabels: [], productId, stock }, qty);
    }
    if (combinationStock !== null) {
      reduceLevel({ name, optionLabels, productId, stock: combinationStock }, qty);
    }
  }
  return [...levels.values()].filter((level) => level.stock < 0);
}

/** One level a line, such as `Shirt (M, Black): -2`. */
export function formatStockLevels(levels: NegativeStockResponse[]): string {
  return levels.map((level) => `${formatItemName(level)}: ${level.stock}`).join("\n");
}
