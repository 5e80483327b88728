import { createFakeDialogs, pressButton, renderWithProviders } from "../testing";
import { SignOutRow } from "./SignOutRow";

test("warns that unsynced changes will be lost", async () => {
  const dialogs = createFakeDialogs({ isConfirmed: false });
  await renderWithProviders(<SignOutRow unsyncedCount={2} />, { services: { dialogs } });

  await pressButton("Sign out");

  expect(dialogs.confirmations[0]?.message).toBe(
    "2 changes or messages have not reached the server. If you sign out now, they are lost.",
  );
});
