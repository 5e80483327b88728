import type { ChannelResponse } from "../../apps/mobile/src/protocol/schema";
import { PROVIDERS_URL } from "./addresses";
import type { Seller } from "./seller";

const SIMULATOR_URL = `${PROVIDERS_URL}/simulator/`;

type MessageKind = "text" | "image" | "voice" | "location" | "contact";

/** A bot or Page at a fake provider. */
export interface FakeChannel {
  id: string;
  name: string;
  ownerId: string | null;
  token: string;
}

interface CustomerMessage {
  /** A photo or recording. The simulator generates one if this is omitted. */
  content?: Buffer;
  kind: MessageKind;
  sentAt?: Date;
  /** Also a photo's caption or a contact's phone number. */
  text?: string;
}

export interface ChatMessage {
  kind: MessageKind;
  mediaPath: string | null;
  sender: "customer" | "shop";
  text: string | null;
}

export interface Customer {
  blockShop(): Promise<void>;
  /** What the shop has sent to this customer, oldest first. */
  getReplies(): Promise<ChatMessage[]>;
  sendMessage(message: CustomerMessage): Promise<void>;
  sendText(text: string): Promise<void>;
}

async function callSimulator<Result = void>(path: string, body?: object): Promise<Result> {
  const response = await fetch(`${SIMULATOR_URL}api/${path}`, {
    body: JSON.stringify(body),
    headers: { "Content-Type": "application/json" },
    method: body ? "POST" : "GET",
  });
  if (!response.ok) {
    throw new Error(`simulator request ${path} failed: ${await response.text()}`);
  }
  return (await response.json()) as Result;
}

async function fetchRedirectUrl(url: string | URL, request?: RequestInit): Promise<URL> {
  const response = await fetch(url, { ...request, redirect: "manual" });
  return new URL(response.headers.get("location") ?? "");
}

/** The fake Facebook login lists a Page's owner as "<name> admin". */
export function createFakeChannel(
  type: ChannelResponse["type"],
  name = "Sokha Silk",
): Promise<FakeChannel> {
  return callSimulator("channels", { name, type });
}

export async function linkTelegramBot({ api }: Seller): Promise<FakeChannel> {
  const bot = await createFakeChannel("telegram");
  await api.POST("/channels/telegram", { body: { botToken: bot.token, replaceWebhook: true } });
  return bot;
}

export async function linkFacebookPage({ api }: Seller): Promise<FakeChannel> {
  const facebookPage = await createFakeChannel("messenger");
  const { data: authorization } = await api.POST("/channels/messenger/authorizations");
  const callbackUrl = await fetchRedirectUrl(authorization?.authorizationUrl ?? "", {
    body: new URLSearchParams({ allow_messaging: "on", user_id: facebookPage.ownerId ?? "" }),
    method: "POST",
  });
  const linkToken = (await fetchRedirectUrl(callbackUrl)).searchParams.get("linkToken") ?? "";
  await api.POST("/channels/messenger", { body: { linkToken, pageId: facebookPage.id } });
  return facebookPage;
}

/** Returns the channel with its new token. */
export function revokeToken(channel: FakeChannel): Promise<FakeChannel> {
  return callSimulator(`channels/${channel.id}/token-revocation`, {});
}

export async function createCustomer(channel: FakeChannel, name = "Dara"): Promise<Customer> {
  const customersPath = `channels/${channel.id}/customers`;
  const { id } = await callSimulator<{ id: string }>(customersPath, { name });
  const messagesPath = `${customersPath}/${id}/messages`;
  return {
    blockShop: () => callSimulator(`${customersPath}/${id}/block`, {}),
    async getReplies() {
      const messages = await callSimulator<ChatMessage[]>(messagesPath);
      return messages.filter((message) => message.sender === "shop");
    },
    sendMessage: ({ content, ...message }) =>
      callSimulator(messagesPath, { ...message, content: content?.toString("base64") }),
    sendText: (text) => callSimulator(messagesPath, { text }),
  };
}

export async function downloadMedia(message: ChatMessage): Promise<Buffer> {
  const response = await fetch(`${SIMULATOR_URL}${message.mediaPath}`);
  return Buffer.from(await response.arrayBuffer());
}
