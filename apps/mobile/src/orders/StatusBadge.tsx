import { useTranslation } from "react-i18next";

import { Badge, type Tone } from "../design";
import type { OrderStatus } from "./order";

const STATUS_TONES: Record<OrderStatus, Tone> = {
  cancelled: "neutral",
  confirmed: "accent",
  paid: "success",
  pending: "warning",
};

interface StatusBadgeProps {
  status: OrderStatus;
}

export function StatusBadge({ status }: StatusBadgeProps) {
  const { t } = useTranslation();
  return <Badge label={t(`orders.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
