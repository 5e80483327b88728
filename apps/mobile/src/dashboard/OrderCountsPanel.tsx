import { useTranslation } from "react-i18next";

import { Panel, Row } from "../design";
import type { OrderStatus } from "../orders";
import type { OrderCounts } from "../protocol";
import { CountTile } from "./CountTile";

const TILES = [
  { color: "warning", status: "pending" },
  { color: "accent", status: "confirmed" },
  { color: "success", status: "paid" },
  { color: "textMuted", status: "cancelled" },
] as const;

interface OrderCountsPanelProps {
  counts: OrderCounts;
  onSelect: (status: OrderStatus) => void;
}

export function OrderCountsPanel({ counts, onSelect }: OrderCountsPanelProps) {
  const { t } = useTranslation();
  return (
    <Panel title={t("dashboard.orders")}>
      <Row align="stretch" wrap>
        {TILES.map(({ color, status }) => (
          <CountTile
            color={color}
            count={counts[status]}
            key={status}
            label={t(`orders.statuses.${status}`)}
            onPress={() => onSelect(status)}
          />
        ))}
      </Row>
    </Panel>
  );
}
