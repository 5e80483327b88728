import type { ChannelResponse } from "../protocol";

const STATUS_RANKS = { error: 0, connected: 1, disconnected: 2 };

export function sortChannels(channels: ChannelResponse[]): ChannelResponse[] {
  return [...channels].sort(
    (left, right) => STATUS_RANKS[left.status] - STATUS_RANKS[right.status],
  );
}
