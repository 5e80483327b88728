export { CustomerSheet } from "./CustomerSheet";
