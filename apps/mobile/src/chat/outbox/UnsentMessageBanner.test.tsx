import { failConnection, pressButton, renderWithProviders } from "../../testing";
import { ChatProvider } from "../ChatProvider";
import { renderConversation, SEND_MESSAGE_ROUTE, sendText } from "../testing";
import { UnsentMessageBanner } from "./UnsentMessageBanner";

test("opens the conversation of a message that was not sent", async () => {
  const { services, unmount } = await renderConversation({
    routes: { [SEND_MESSAGE_ROUTE]: failConnection },
  });
  await sendText("It is $10.80");
  await unmount();
  const { getCurrentRoute } = await renderWithProviders(<UnsentMessageBanner />, {
    services,
    wrapper: ChatProvider,
  });

  await pressButton("View");

  expect(getCurrentRoute()).toEqual({
    name: "Conversation",
    params: { conversationId: "conversation-1" },
  });
});
