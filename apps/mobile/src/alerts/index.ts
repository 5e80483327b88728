export { AlertSetup } from "./AlertSetup";
export { PairedAccount } from "./PairedAccount";
export { useAlertSettings } from "./useAlertSettings";
