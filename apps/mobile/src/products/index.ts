export { CatalogueListener } from "./CatalogueListener";
export { formatProductCaption } from "./formatProductCaption";
export { ProductList } from "./ProductList";
export type { SaleMetadata } from "./productOperations";
export { ProductPicker, ProductPickerSheet } from "./ProductPickerSheet";
export { getAvailableStock, getCombinationStock } from "./stock";
export { StockLabel } from "./StockLabel";
export { useCatalogue } from "./useCatalogue";
