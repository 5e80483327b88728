import { screen } from "@testing-library/react-native";

import { createSavedReply } from "../../savedReplies/testing";
import { createPage, fillField, pressButton } from "../../testing";
import { renderConversation, SEND_MESSAGE_ROUTE } from "../testing";

test("sends a saved reply in two taps", async () => {
  const { api } = await renderConversation({
    routes: { "GET /saved-replies": { items: [createSavedReply()] } },
  });

  await pressButton("Saved replies");
  await pressButton(/Delivery fee/);

  expect(api.getRequests(SEND_MESSAGE_ROUTE)).toMatchObject([
    { body: { kind: "text", text: "Delivery in Phnom Penh is $1.50." } },
  ]);
});

test("searches a long list, ignoring zero-width spaces", async () => {
  const titles = ["ថ្លៃដឹក", "ថ្លៃអាវ", "Address", "Hours", "Sizes", "Bank", "Thanks"];
  const items = titles.map((title) => createSavedReply({ id: title, title }));
  await renderConversation({ routes: { "GET /saved-replies": createPage(items) } });
  await pressButton("Saved replies");

  await fillField("Search", "ថ្លៃ\u200Bដឹក");

  expect(screen.getByText(/^ថ្លៃ/)).toHaveTextContent("ថ្លៃដឹក");
});
