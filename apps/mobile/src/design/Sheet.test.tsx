import { screen } from "@testing-library/react-native";
import { useState } from "react";

import { pressButton, renderWithProviders } from "../testing";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { showToast } from "./toasts";

function SavingSheet() {
  const [isVisible, setIsVisible] = useState(false);
  function saveAndClose() {
    showToast("Saved");
    setIsVisible(false);
  }
  return (
    <>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <Sheet isVisible={isVisible} onClose={() => setIsVisible(false)} title="Customer">
        <Button label="Save" onPress={saveAndClose} />
      </Sheet>
    </>
  );
}

test("a toast outlives the sheet that showed it", async () => {
  await renderWithProviders(<SavingSheet />);
  await pressButton("Open");

  await pressButton("Save");

  expect(screen.getByText("Saved")).toBeOnTheScreen();
});
