import { useTranslation } from "react-i18next";

import { Panel, Row } from "../design";
import type { DashboardResponse } from "../protocol";
import { CountTile } from "./CountTile";

interface ActivityPanelProps {
  dashboard: DashboardResponse;
}

export function ActivityPanel({ dashboard }: ActivityPanelProps) {
  const { t } = useTranslation();
  return (
    <Panel title={t("dashboard.activity")}>
      <Row align="stretch">
        <CountTile count={dashboard.conversationCount} label={t("dashboard.conversations")} />
        <CountTile count={dashboard.receivedMessageCount} label={t("dashboard.messagesReceived")} />
      </Row>
    </Panel>
  );
}
