import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "../design";
import { useChannels } from "./useChannels";
import { useOpenRelink } from "./useOpenRelink";

interface ChannelErrorBannerProps {
  /** Limits the banner to one channel. */
  channelId?: string;
}

export function ChannelErrorBanner({ channelId }: ChannelErrorBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRelink = useOpenRelink();
  const { data: allChannels = [] } = useChannels();
  const channels = allChannels.filter(({ id }) => channelId === undefined || id === channelId);
  const failedChannels = channels.filter(({ status }) => status === "error");
  const [failedChannel] = failedChannels;
  const restrictedChannel = channels.find(({ restrictionReason }) => restrictionReason !== null);

  if (failedChannels.length > 1) {
    return (
      <Banner
        actionLabel={t("channels.relink")}
        message={t("channels.errorBannerSeveral", { channelCount: failedChannels.length })}
        onAction={() => navigation.navigate("Channels")}
        tone="danger"
      />
    );
  }
  if (failedChannel) {
    const type = t(`channels.types.${failedChannel.type}`);
    return (
      <Banner
        actionLabel={t("channels.relink")}
        message={t("channels.errorBanner", { name: failedChannel.displayName, type })}
        onAction={() => openRelink(failedChannel)}
        tone="danger"
      />
    );
  }
  if (restrictedChannel) {
    return (
      <Banner
        actionLabel={t("channels.details")}
        message={t("channels.restrictionBanner", { name: restrictedChannel.displayName })}
        onAction={() => navigation.navigate("Channels")}
        tone="warning"
      />
    );
  }
  return null;
}
