import MessageCircle from "lucide-react-native/icons/message-circle";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Send from "lucide-react-native/icons/send";
import { useTranslation } from "react-i18next";

import { ChannelPanel, sortChannels, useChannels } from "../channels";
import { Banner, Button, EmptyState, Screen } from "../design";
import type { ScreenProps } from "../navigation";
import { OfflineBanner, QueryFallback, usePullToRefresh, useSession } from "../state";

export function ChannelsScreen({ navigation }: ScreenProps<"Channels">) {
  const { t } = useTranslation();
  const channels = useChannels();
  const { isNewShop } = useSession();
  const hasConnectedChannel = channels.data?.some(({ status }) => status === "connected");
  return (
    <Screen
      {...usePullToRefresh(channels.refetch)}
      footer={
        <>
          <Button
            icon={MessageCircle}
            label={t("channels.linkPage")}
            onPress={() => navigation.navigate("LinkMessenger")}
          />
          <Button
            icon={Send}
            label={t("channels.linkBot")}
            onPress={() => navigation.navigate("LinkTelegram")}
            variant="secondary"
          />
        </>
      }
      header={<OfflineBanner />}
    >
      {isNewShop && hasConnectedChannel && (
        <Banner
          actionLabel={t("common.continue")}
          isRounded
          message={t("channels.ready")}
          onAction={() => navigation.popTo("Tabs", { screen: "Inbox" })}
          tone="success"
        />
      )}
      {channels.data === undefined && <QueryFallback query={channels} />}
      {channels.data?.length === 0 && (
        <EmptyState
          icon={MessagesSquare}
          message={t("channels.emptyHint")}
          title={t("channels.empty")}
        />
      )}
      {sortChannels(channels.data ?? []).map((channel) => (
        <ChannelPanel channel={channel} key={channel.id} />
      ))}
    </Screen>
  );
}
