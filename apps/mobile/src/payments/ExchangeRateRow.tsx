import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../design";
import { formatAmount } from "../money";
import { useShop } from "../state";
import { ExchangeRateSheet } from "./ExchangeRateSheet";

export function ExchangeRateRow() {
  const { t } = useTranslation();
  const { exchangeRate } = useShop();
  const [isEditing, setIsEditing] = useState(false);
  const title =
    exchangeRate === null
      ? t("payments.rate.notSet")
      : t("payments.rate.value", { amount: formatAmount(exchangeRate, "KHR") });
  return (
    <>
      <ListRow
        hasChevron
        icon={ArrowLeftRight}
        onPress={() => setIsEditing(true)}
        subtitle={t("payments.rate.subtitle")}
        title={title}
      />
      {isEditing && <ExchangeRateSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
