import { Screen } from "../design";

export function InboxScreen() {
  return <Screen>{null}</Screen>;
}
