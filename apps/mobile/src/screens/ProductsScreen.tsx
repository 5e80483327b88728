import { Screen } from "../design";

export function ProductsScreen() {
  return <Screen>{null}</Screen>;
}
