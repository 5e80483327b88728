import { fireEventAsync, screen } from "@testing-library/react-native";

import { renderWithProviders } from "../testing";
import { SwitchRow } from "./SwitchRow";

test("pressing the label toggles the switch", async () => {
  const onValueChange = jest.fn();
  await renderWithProviders(<SwitchRow label="Active" onValueChange={onValueChange} value />);

  await fireEventAsync.press(screen.getByText("Active"));

  expect(onValueChange).toHaveBeenCalledWith(false);
});
