import { useTranslation } from "react-i18next";

import { Column, ListRow, Text } from "../../design";
import { formatListTime } from "../../i18n";
import { formatAmount, formatConvertedAmount } from "../../money";
import { useShop } from "../../state";
import { NotSyncedBadge } from "../../sync";
import type { Order } from "../order";
import { formatCustomerName, formatItemList } from "../orderLabels";

interface OrderRowProps {
  onPress: (order: Order) => void;
  order: Order;
}

export function OrderRow({ onPress, order }: OrderRowProps) {
  const { t } = useTranslation();
  const { currency } = useShop();
  const details = [
    order.number !== null && `#${order.number}`,
    t(`orders.sources.${order.source}`),
    formatListTime(t, order.createdAt),
  ];
  return (
    <ListRow
      numberOfLines={1}
      onPress={() => onPress(order)}
      title={formatCustomerName(t, order)}
      trailing={
        <Column align="flex-end">
          <Text variant="title">{formatAmount(order.total, currency)}</Text>
          {order.exchangeRate !== null && (
            <Text color="textMuted" variant="caption">
              {formatConvertedAmount(order.total, currency, order.exchangeRate)}
            </Text>
          )}
        </Column>
      }
    >
      <Text numberOfLines={1} variant="caption">
        {formatItemList(order)}
      </Text>
      <Text color="textMuted" variant="caption">
        {details.filter(Boolean).join(" · ")}
      </Text>
      <NotSyncedBadge entityId={order.id} />
    </ListRow>
  );
}
