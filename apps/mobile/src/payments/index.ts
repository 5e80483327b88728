export { ExchangeRateRow } from "./ExchangeRateRow";
export { KhqrCodeList } from "./KhqrCodeList";
export { usePreviewKhqrCode } from "./khqrCodes";
export { formatKhqrCaption, useCreateOrderKhqr, useKhqrCurrencies } from "./orderKhqr";
export { PayeeSheet } from "./PayeeSheet";
