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
  const brokenChannels = channels.filter(({ status }) => status === "error");
  const [brokenChannel] = brokenChannels;
  const restrictedChannel = channels.find(({ restrictionReason }) => restrictionReason !== null);

  if (brokenChannels.length > 1) {
    return (
      <Banner
        actionLabel={t("channels.relink")}
        message={t("channels.errorBannerSeveral", { channelCount: brokenChannels.length })}
        onAction={() => navigation.navigate("Channels")}
        tone="danger"
      />
    );
  }
  if (brokenChannel) {
    const type = t(`channels.types.${brokenChannel.type}`);
    return (
      <Banner
        actionLabel={t("channels.relink")}
        message={t("channels.errorBanner", { name: brokenChannel.displayName, type })}
        onAction={() => openRelink(brokenChannel)}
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
