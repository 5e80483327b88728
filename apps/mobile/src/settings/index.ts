export { LanguageControl } from "./LanguageControl";
export { ShopListener } from "./ShopListener";
export { createShopNameSchema } from "./shopName";
