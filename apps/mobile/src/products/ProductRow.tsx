import EyeOff from "lucide-react-native/icons/eye-off";
import Package from "lucide-react-native/icons/package";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge, Column, ListRow, Row, spacing, Text, Thumbnail } from "../design";
import { calculateFinalPrice, formatAmount, roundAmount } from "../money";
import type { ProductResponse } from "../protocol";
import { useShop } from "../state";
import { NotSyncedBadge } from "../sync";
import { getTotalStock } from "./stock";
import { StockLabel } from "./StockLabel";

interface ProductRowProps {
  onPress: (product: ProductResponse) => void;
  product: ProductResponse;
}

export const ProductRow = memo(function ProductRowView({ onPress, product }: ProductRowProps) {
  const { t } = useTranslation();
  const { currency } = useShop();
  const finalPrice = calculateFinalPrice(product, currency);
  const regularPrice = roundAmount(product.price, currency);
  const regularPriceText = formatAmount(regularPrice, currency);
  const prices = (
    <Column align="flex-end">
      <Text variant="title">{formatAmount(finalPrice, currency)}</Text>
      {finalPrice !== regularPrice && (
        <Row gap="xs">
          {product.discountType === "percent" && (
            <Text color="textMuted" variant="caption" weight="semibold">
              {`-${Number(product.discountValue)}%`}
            </Text>
          )}
          <Text
            aria-label={t("products.regularPrice", { price: regularPriceText })}
            color="textMuted"
            style={styles.regularPrice}
            variant="caption"
          >
            {regularPriceText}
          </Text>
        </Row>
      )}
    </Column>
  );
  return (
    <ListRow
      leading={<Thumbnail icon={Package} uri={product.thumbnailUrls[0]} />}
      onPress={() => onPress(product)}
      title={product.name}
      trailing={prices}
    >
      <Row style={styles.details} wrap>
        <StockLabel stock={getTotalStock(product)} />
        {!product.active && <Badge icon={EyeOff} label={t("products.inactive")} />}
        <NotSyncedBadge entityId={product.id} />
      </Row>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  details: { rowGap: spacing.xs },
  regularPrice: { textDecorationLine: "line-through" },
});
