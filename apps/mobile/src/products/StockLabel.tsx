import { useTranslation } from "react-i18next";

import { Text } from "../design";

interface StockLabelProps {
  stock: number | null;
}

/** Renders nothing for untracked stock. */
export function StockLabel({ stock }: StockLabelProps) {
  const { t } = useTranslation();
  if (stock === null) {
    return null;
  }
  if (stock > 0) {
    return (
      <Text color="textMuted" variant="caption">
        {t("products.inStock", { stock })}
      </Text>
    );
  }
  return (
    <Text color="danger" variant="caption" weight="semibold">
      {stock === 0 ? t("products.outOfStock") : t("products.oversold", { quantity: -stock })}
    </Text>
  );
}
