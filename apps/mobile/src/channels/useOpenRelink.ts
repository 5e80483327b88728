import { useNavigation } from "@react-navigation/native";

import type { ChannelResponse } from "../protocol";

export function useOpenRelink(): (channel: ChannelResponse) => void {
  const navigation = useNavigation();
  return ({ type, username }) =>
    type === "telegram"
      ? navigation.navigate("LinkTelegram", { botUsername: username })
      : navigation.navigate("LinkMessenger");
}
