import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, Row } from "../design";
import { useServices } from "../native";
import type { ChannelResponse } from "../protocol";
import { useConfirm } from "../state";
import { useOpenRelink } from "./useOpenRelink";
import { useUnlinkChannel } from "./useUnlinkChannel";

/** The link with which a customer starts a chat. */
function buildChatUrl({ externalId, type, username }: ChannelResponse): string {
  return type === "telegram" ? `https://t.me/${username}` : `https://m.me/${externalId}`;
}

interface ChannelActionsProps {
  channel: ChannelResponse;
}

export function ChannelActions({ channel }: ChannelActionsProps) {
  const { t } = useTranslation();
  const { share } = useServices();
  const confirmAction = useConfirm();
  const openRelink = useOpenRelink();
  const unlinkChannel = useUnlinkChannel(channel);

  async function confirmUnlink() {
    const isConfirmed = await confirmAction({
      confirmLabel: t("channels.unlink"),
      message: t("channels.unlinkMessage"),
      title: t("channels.unlinkTitle", { name: channel.displayName }),
    });
    if (isConfirmed) {
      unlinkChannel.mutate();
    }
  }

  return (
    <Row wrap>
      {channel.status === "connected" ? (
        <Button
          icon={Share2}
          label={t("channels.shareLink")}
          onPress={() => share.shareText(buildChatUrl(channel))}
          style={styles.mainAction}
          variant="secondary"
        />
      ) : (
        <Button
          icon={RefreshCw}
          label={t("channels.relink")}
          onPress={() => openRelink(channel)}
          style={styles.mainAction}
          variant="secondary"
        />
      )}
      {channel.status !== "disconnected" && (
        <Button
          isLoading={unlinkChannel.isPending}
          label={t("channels.unlink")}
          onPress={confirmUnlink}
          variant="secondary"
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  mainAction: { flexGrow: 1 },
});
