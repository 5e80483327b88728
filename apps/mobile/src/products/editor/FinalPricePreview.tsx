import { useMemo } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Banner, Column, Row, Separator, Text } from "../../design";
import { calculateFinalPrice, formatAmount, formatConvertedAmount, parseAmount } from "../../money";
import { useShop } from "../../state";
import type { ProductFormValues } from "./formValues";
import { createDiscountSchema } from "./productSchema";

/** Renders nothing while the price or the discount is incomplete. */
export function FinalPricePreview() {
  const { t } = useTranslation();
  const { currency, exchangeRate } = useShop();
  const { control } = useFormContext<ProductFormValues>();
  const [priceText, discountValues] = useWatch({ control, name: ["price", "discount"] });
  const discountSchema = useMemo(() => createDiscountSchema(t, currency), [currency, t]);
  const price = parseAmount(priceText, currency).amount;
  const discount = discountSchema.safeParse(discountValues).data;
  if (price === undefined || discount === undefined) {
    return null;
  }

  const finalPrice = calculateFinalPrice({ ...discount, price }, currency);
  return (
    <>
      <Separator />
      <Row>
        <Text style={styles.label} variant="label">
          {t("products.pricing.finalPrice")}
        </Text>
        <Column align="flex-end">
          <Text variant="heading">{formatAmount(finalPrice, currency)}</Text>
          {exchangeRate !== null && (
            <Text color="textMuted" variant="caption">
              {formatConvertedAmount(finalPrice, currency, exchangeRate)}
            </Text>
          )}
        </Column>
      </Row>
      {Number(finalPrice) === 0 && discount.discountType !== "none" && (
        <Banner isRounded message={t("products.pricing.zeroPrice")} tone="warning" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
