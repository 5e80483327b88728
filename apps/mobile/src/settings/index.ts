export { DeleteDataSheet } from "./DeleteDataSheet";
export { LanguageControl } from "./LanguageControl";
export { ProfileRow } from "./ProfileRow";
export { SettingRow } from "./SettingRow";
export { ShopListener } from "./ShopListener";
export { createShopNameSchema } from "./shopName";
export { SignOutRow } from "./SignOutRow";
