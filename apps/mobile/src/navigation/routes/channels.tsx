import type { TFunction } from "i18next";

import type { LoginResult } from "../../channels";
import { ChannelsScreen } from "../../screens/ChannelsScreen";
import { LinkMessengerScreen } from "../../screens/LinkMessengerScreen";
import { LinkTelegramScreen } from "../../screens/LinkTelegramScreen";
import { Stack } from "../Stack";

export type ChannelsParamList = {
  Channels: undefined;
  /** Has params when the system ended the app during the login and its deep link restarted it. */
  LinkMessenger: LoginResult | undefined;
  LinkTelegram: { botUsername: string | null } | undefined;
};

export function renderChannelsRoutes(t: TFunction) {
  return (
    <Stack.Group>
      <Stack.Screen
        component={ChannelsScreen}
        name="Channels"
        options={{ title: t("channels.title") }}
      />
      <Stack.Screen
        component={LinkMessengerScreen}
        name="LinkMessenger"
        options={{ title: t("channels.linkPage") }}
      />
      <Stack.Screen
        component={LinkTelegramScreen}
        name="LinkTelegram"
        options={{ title: t("channels.linkBot") }}
      />
    </Stack.Group>
  );
}
