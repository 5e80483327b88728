import type { TFunction } from "i18next";

import { Stack } from "../Stack";

export type ChannelsParamList = {
  Channels: undefined;
  LinkMessenger: undefined;
  LinkTelegram: undefined;
};

export function renderChannelsRoutes(_t: TFunction) {
  return <Stack.Group>{null}</Stack.Group>;
}
