import { Screen } from "../design";

export function SettingsScreen() {
  return <Screen>{null}</Screen>;
}
