export { Introduction } from "./Introduction";
export { Logo } from "./Logo";
export { useRequestCode, useVerifyCode } from "./mutations";
export { ResendCodeButton } from "./ResendCodeButton";
export { ShopSetupForm } from "./ShopSetupForm";
export { CODE_LENGTH, createEmailSchema, normalizeCode } from "./signInSchemas";
export { useOpenExistingShop } from "./useOpenExistingShop";
