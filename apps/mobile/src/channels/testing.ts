import type { ChannelResponse } from "../protocol";

export function createChannel(overrides: Partial<ChannelResponse> = {}): ChannelResponse {
  return {
    displayName: "Sokha Silk",
    externalId: "7001",
    id: "channel-1",
    lastError: null,
    linkedAt: "2027-01-01T00:00:00Z",
    restrictionReason: null,
    shopId: "shop-1",
    status: "connected",
    type: "telegram",
    username: "SokhaSilkBot",
    ...overrides,
  };
}

export function createChannelRoutes(...channels: ChannelResponse[]) {
  return { "GET /channels": { items: channels, nextCursor: null } };
}
