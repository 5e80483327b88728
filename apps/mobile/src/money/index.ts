export { CURRENCIES, type Currency, roundAmount } from "./currency";
export { createAmountSchema, createNumberSchema } from "./fieldSchemas";
export { FormAmountField } from "./FormAmountField";
export {
  formatAmount,
  formatAmountInput,
  formatConvertedAmount,
  formatDualAmount,
} from "./formatting";
export { parseAmount, parseNumber } from "./parsing";
export {
  calculateFinalPrice,
  calculateLineTotal,
  calculateOrderTotal,
  calculateUnitPrice,
  DISCOUNT_TYPES,
} from "./pricing";
