export { DeleteDataSheet } from "./DeleteDataSheet";
export { LanguageControl } from "./LanguageControl";
export { ProfileRow } from "./ProfileRow";
export { ShopListener } from "./ShopListener";
export { createShopNameSchema } from "./shopName";
export { SignOutRow } from "./SignOutRow";
