import { Screen } from "../design";

export function DashboardScreen() {
  return <Screen>{null}</Screen>;
}
