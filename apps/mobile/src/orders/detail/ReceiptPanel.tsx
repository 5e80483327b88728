import { useTranslation } from "react-i18next";

import { Column, Panel, Row, Separator, Text } from "../../design";
import { calculateLineTotal, formatAmount } from "../../money";
import { useShop } from "../../state";
import { hasDeliveryLine, type Order } from "../order";
import { formatDeliveryLabel, formatItemName } from "../orderLabels";
import { TotalRow } from "../TotalRow";

interface AmountRowProps {
  amount: string;
  caption?: string;
  label: string;
}

function AmountRow({ amount, caption, label }: AmountRowProps) {
  const { currency } = useShop();
  return (
    <Row align="flex-start" gap="md">
      <Column flex={1}>
        <Text>{label}</Text>
        {!!caption && (
          <Text color="textMuted" variant="caption">
            {caption}
          </Text>
        )}
      </Column>
      <Text variant="title">{formatAmount(amount, currency)}</Text>
    </Row>
  );
}

interface ReceiptPanelProps {
  order: Order;
}

export function ReceiptPanel({ order }: ReceiptPanelProps) {
  const { t } = useTranslation();
  const { currency } = useShop();
  return (
    <Panel>
      {order.lines.map((line, index) => (
        <AmountRow
          amount={calculateLineTotal(line, currency)}
          caption={`${line.qty} × ${formatAmount(line.unitPrice, currency)}`}
          key={index}
          label={formatItemName(line)}
        />
      ))}
      {hasDeliveryLine(order) && (
        <AmountRow amount={order.deliveryFee} label={formatDeliveryLabel(t, order)} />
      )}
      <Separator />
      <Column>
        <TotalRow exchangeRate={order.exchangeRate} total={order.total} />
        <Text align="right" color="textMuted" variant="caption">
          {t(`orders.paymentMethods.${order.paymentMethod}`)}
        </Text>
      </Column>
      {order.note !== "" && (
        <Column>
          <Text color="textMuted" variant="caption">
            {t("orders.note")}
          </Text>
          <Text selectable>{order.note}</Text>
        </Column>
      )}
    </Panel>
  );
}
