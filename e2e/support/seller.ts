import { randomUUID } from "node:crypto";

import createClient, { type Client } from "openapi-fetch";

import type { paths, ShopCreate } from "../../apps/mobile/src/protocol/schema";
import { API_URL } from "./addresses";

export const TEST_CODE = "123456";

export interface Seller {
  /** A signed-in client for arranging and checking server state. It throws on an error status. */
  api: Client<paths>;
  email: string;
}

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

async function createApiClient(email: string): Promise<Client<paths>> {
  const api = createClient<paths>({ baseUrl: API_URL });
  api.use({
    async onResponse({ request, response }) {
      if (!response.ok) {
        throw new Error(`${request.method} ${request.url} failed: ${await response.text()}`);
      }
    },
  });
  const { data: session } = await api.POST("/auth/verify", { body: { code: TEST_CODE, email } });
  api.use({
    onRequest({ request }) {
      request.headers.set("Authorization", `Bearer ${session?.token}`);
    },
  });
  return api;
}

export async function createSeller(shop: Partial<ShopCreate> = {}): Promise<Seller> {
  const email = createEmail();
  const api = await createApiClient(email);
  await api.POST("/shop", {
    body: { currency: "USD", language: "en", name: "Sokha Silk", ...shop },
  });
  return { api, email };
}
