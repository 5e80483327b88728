import { Screen } from "../design";

export function OrdersScreen() {
  return <Screen>{null}</Screen>;
}
