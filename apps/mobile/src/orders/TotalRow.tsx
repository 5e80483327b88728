import { useTranslation } from "react-i18next";

import { Row, Text } from "../design";
import { formatAmount, formatConvertedAmount } from "../money";
import { useShop } from "../state";

interface TotalRowProps {
  exchangeRate: string | null;
  total: string;
}

export function TotalRow({ exchangeRate, total }: TotalRowProps) {
  const { t } = useTranslation();
  const { currency } = useShop();
  return (
    <Row accessible align="baseline" aria-live="polite" testID="order-total">
      <Text variant="title">{t("orders.total")}</Text>
      <Row align="baseline" flex={1} justify="flex-end" wrap>
        {exchangeRate !== null && (
          <Text color="textMuted" variant="secondary">
            {formatConvertedAmount(total, currency, exchangeRate)}
          </Text>
        )}
        <Text variant="heading">{formatAmount(total, currency)}</Text>
      </Row>
    </Row>
  );
}
