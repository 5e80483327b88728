import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Column, Text } from "../../design";
import { calculateOrderTotal, formatAmount, parseAmount, roundAmount } from "../../money";
import { useShop } from "../../state";
import { TotalRow } from "../TotalRow";
import { parseLine } from "./formValues";
import type { OrderFormValues } from "./orderSchema";

interface LiveTotalProps {
  exchangeRate: string | null;
}

export function LiveTotal({ exchangeRate }: LiveTotalProps) {
  const { t } = useTranslation();
  const { currency } = useShop();
  const { control } = useFormContext<OrderFormValues>();
  const [lineValues, feeText] = useWatch({ control, name: ["lines", "deliveryFee"] });
  const lines = lineValues.map((line) => parseLine(line, currency));
  const fee = roundAmount(parseAmount(feeText, currency).amount ?? 0, currency);
  return (
    <Column>
      <TotalRow exchangeRate={exchangeRate} total={calculateOrderTotal(lines, fee, currency)} />
      {Number(fee) > 0 && (
        <Text align="right" color="textMuted" variant="caption">
          {t("orders.editor.includesDelivery", { fee: formatAmount(fee, currency) })}
        </Text>
      )}
    </Column>
  );
}
