import { useTranslation } from "react-i18next";

import { Badge, Column, Panel, Row, Text, type Tone } from "../design";
import type { ChannelResponse } from "../protocol";
import { ChannelActions } from "./ChannelActions";
import { ChannelIcon } from "./ChannelIcon";

const STATUS_TONES: Record<ChannelResponse["status"], Tone> = {
  connected: "success",
  disconnected: "neutral",
  error: "danger",
};

interface ChannelPanelProps {
  channel: ChannelResponse;
}

export function ChannelPanel({ channel }: ChannelPanelProps) {
  const { t } = useTranslation();
  const { displayName, lastError, restrictionReason, status, type, username } = channel;
  return (
    <Panel>
      <Row gap="md">
        <ChannelIcon type={type} />
        <Column flex={1}>
          <Text numberOfLines={2} role="heading" variant="title">
            {displayName}
          </Text>
          <Text color="textMuted" numberOfLines={1} variant="caption">
            {username ? `@${username}` : t(`channels.types.${type}`)}
          </Text>
        </Column>
        <Badge label={t(`channels.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
      {lastError !== null && (
        <Text color="danger" variant="secondary">
          {t(`channels.errorReasons.${lastError}`)}
        </Text>
      )}
      {restrictionReason !== null && (
        <Text color="warning" variant="secondary">
          {`${t("channels.restriction")}\n${restrictionReason}`.trim()}
        </Text>
      )}
      {status === "disconnected" && (
        <Text color="textMuted" variant="secondary">
          {t("channels.disconnectedHint")}
        </Text>
      )}
      <ChannelActions channel={channel} />
    </Panel>
  );
}
