import { useTranslation } from "react-i18next";

import { Panel, Row, Text } from "../../design";
import { formatDateTime } from "../../i18n";
import type { OrderHistoryEntry } from "../../protocol";

interface HistoryPanelProps {
  history: OrderHistoryEntry[];
}

export function HistoryPanel({ history }: HistoryPanelProps) {
  const { t } = useTranslation();
  return (
    <Panel title={t("orders.detail.history")}>
      {history.map(({ at, status }) => (
        <Row justify="space-between" key={status} wrap>
          <Text variant="secondary">{t(`orders.statuses.${status}`)}</Text>
          <Text color="textMuted" variant="caption">
            {formatDateTime(t, at)}
          </Text>
        </Row>
      ))}
    </Panel>
  );
}
