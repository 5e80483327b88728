import { screen, waitFor } from "@testing-library/react-native";

import { useComposerText } from "../../chat";
import { SEND_MESSAGE_ROUTE } from "../../chat/testing";
import { TextField } from "../../design";
import { createI18n } from "../../i18n";
import { createKhqrCode } from "../../payments/testing";
import {
  createConversation,
  createPage,
  failConnection,
  fillField,
  findRequestBody,
  neverRespond,
  pressButton,
  pressControl,
  type RenderOptions,
} from "../../testing";
import { createOrder, renderOrderScreen } from "../testing";
import { OrderDetail } from "./OrderDetail";

const KHQR_ROUTE = "POST /orders/{order_id}/khqr-code";
const UPDATE_ROUTE = "PATCH /orders/{order_id}";
const KHQR = {
  amount: "23.10",
  currency: "USD",
  expiresAt: null,
  id: "media-1",
  payeeName: "SOKHA CHAN",
  url: "https://example.com/qr.png",
};

function DetailWithComposer() {
  const { setText, text } = useComposerText("conversation-1");
  return (
    <>
      <TextField label="Composer" onChangeText={setText} value={text} />
      <OrderDetail
        order={createOrder({ exchangeRate: "4100", paymentMethod: "cash_on_delivery" })}
      />
    </>
  );
}

function renderActions(options: RenderOptions = {}) {
  const codes = [createKhqrCode(), createKhqrCode({ currency: "KHR", id: "code-2" })];
  return renderOrderScreen(DetailWithComposer, {
    ...options,
    routes: {
      "GET /shop/khqr-codes": createPage(codes),
      [KHQR_ROUTE]: KHQR,
      [SEND_MESSAGE_ROUTE]: ({ body }) => ({ ...body, conversationId: "conversation-1" }),
      ...options.routes,
    },
  });
}

test("adds the summary after the text that the seller has typed", async () => {
  await renderActions();
  await fillField("Composer", "Here you go");

  await pressButton("Send summary to customer");

  expect(screen.getByLabelText("Composer")).toHaveDisplayValue(
    /^Here you go\s+Dara Silk · Order #7/,
  );
});

test("writes the summary in the shop's language", async () => {
  await renderActions({ shop: { language: "km" } });

  await pressButton(createI18n("km").t("orders.detail.sendSummary"));

  expect(screen.getByLabelText("Composer")).toHaveDisplayValue(/សរុប: \$23\.10/);
});

test("opens the chat with the summary", async () => {
  const { getCurrentRoute } = await renderActions();

  await pressButton("Send summary to customer");

  expect(getCurrentRoute()).toEqual({
    name: "Conversation",
    params: { conversationId: "conversation-1" },
  });
});

test("sends the summary, then the QR", async () => {
  const { api } = await renderActions();

  await pressButton("Send summary and QR");
  await pressButton("Send");

  await waitFor(() =>
    expect(api.getRequests(SEND_MESSAGE_ROUTE)).toMatchObject([
      { body: { kind: "text", text: expect.stringContaining("Order #7") } },
      { body: { kind: "image", mediaId: "media-1" } },
    ]),
  );
});

test("warns that a QR changes the payment method", async () => {
  await renderActions();

  await pressButton("Send summary and QR");

  expect(screen.getByText(/^Payment changes from “Cash on delivery”/)).toBeOnTheScreen();
});

test("sending a QR changes the payment method to bank transfer", async () => {
  const { api } = await renderActions();

  await pressButton("Send summary and QR");
  await pressButton("Send");

  expect(await findRequestBody(api, UPDATE_ROUTE)).toEqual({ paymentMethod: "bank_transfer" });
});

test("requests the QR in the chosen currency", async () => {
  const { api } = await renderActions();
  await pressButton("Send summary and QR");

  await pressControl("radio", "94,700៛");
  await pressButton("Send");

  await waitFor(() => expect(api.getRequests(KHQR_ROUTE)[0]?.query).toEqual({ currency: "KHR" }));
});

test.each([SEND_MESSAGE_ROUTE, UPDATE_ROUTE] as const)(
  "skips %s when the QR fails",
  async (route) => {
    const { api } = await renderActions({ routes: { [KHQR_ROUTE]: failConnection } });

    await pressButton("Send summary and QR");
    await pressButton("Send");
    await screen.findByText("Can't reach server");

    expect(api.getRequests(route)).toEqual([]);
  },
);

test("disables sending until the order has synced", async () => {
  await renderActions({ routes: { "POST /orders/{order_id}/status": neverRespond } });

  await pressButton("Confirm");

  expect(await screen.findByRole("button", { name: "Send summary and QR" })).toBeDisabled();
});

test("disables sending after the reply window has closed", async () => {
  const conversation = createConversation({ replyWindowEndsAt: "2020-01-01T00:00:00Z" });
  await renderActions({ routes: { "GET /conversations/{conversation_id}": conversation } });

  expect(await screen.findByRole("button", { name: "Send summary to customer" })).toBeDisabled();
});
