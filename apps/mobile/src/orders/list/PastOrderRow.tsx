import { useTranslation } from "react-i18next";

import { Column, ListRow, Text } from "../../design";
import { formatDay } from "../../i18n";
import { formatAmount } from "../../money";
import { useShop } from "../../state";
import { NotSyncedBadge } from "../../sync";
import type { Order } from "../order";
import { formatItemList } from "../orderLabels";
import { StatusBadge } from "../StatusBadge";

interface PastOrderRowProps {
  onPress: (order: Order) => void;
  order: Order;
}

/** A row of one customer's orders: it shows the status instead of the customer. */
export function PastOrderRow({ onPress, order }: PastOrderRowProps) {
  const { t } = useTranslation();
  const { currency } = useShop();
  const day = formatDay(t, order.createdAt);
  return (
    <ListRow
      numberOfLines={1}
      onPress={() => onPress(order)}
      subtitle={formatItemList(order)}
      title={order.number === null ? day : `#${order.number} · ${day}`}
      trailing={
        <Column align="flex-end">
          <Text variant="title">{formatAmount(order.total, currency)}</Text>
          <StatusBadge status={order.status} />
        </Column>
      }
    >
      <NotSyncedBadge entityId={order.id} />
    </ListRow>
  );
}
