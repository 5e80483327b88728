import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Column, Panel, Row, spacing, Text } from "../design";
import { formatAmount } from "../money";
import type { ProductSales } from "../protocol";
import { useShop } from "../state";

interface TopProductsPanelProps {
  products: ProductSales[];
}

export function TopProductsPanel({ products }: TopProductsPanelProps) {
  const { t } = useTranslation();
  const { currency } = useShop();
  return (
    <Panel title={t("dashboard.topProducts")}>
      {products.map((product, index) => (
        <Row accessible align="flex-start" gap="md" key={product.productId}>
          <Text color="textMuted" style={styles.rank} variant="label">
            {index + 1}
          </Text>
          <Column flex={1}>
            <Text numberOfLines={2} variant="secondary">
              {product.name}
            </Text>
            <Text color="textMuted" variant="caption">
              {t("dashboard.quantitySold", { qty: product.qty })}
            </Text>
          </Column>
          <Text variant="label">{formatAmount(product.total, currency)}</Text>
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: spacing.md },
});
