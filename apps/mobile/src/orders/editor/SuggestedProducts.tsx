import { skipToken, useQuery } from "@tanstack/react-query";
import Package from "lucide-react-native/icons/package";
import Plus from "lucide-react-native/icons/plus";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { unwrapData } from "../../api";
import { Column, Icon, ListRow, spacing, Text, Thumbnail } from "../../design";
import { calculateFinalPrice, formatAmount } from "../../money";
import type { ProductResponse } from "../../protocol";
import { useApi, useShop } from "../../state";
import type { OrderFormValues } from "./orderSchema";

function useSuggestedIds(conversationId: string | null): string[] {
  const api = useApi();
  const { data } = useQuery({
    // Any message can change the suggestions.
    gcTime: 0,
    queryFn: conversationId
      ? ({ signal }) =>
          unwrapData(
            api.GET("/conversations/{conversation_id}/suggested-products", {
              params: { path: { conversation_id: conversationId } },
              signal,
            }),
          )
      : skipToken,
    queryKey: ["suggestedProducts", conversationId],
  });
  return data?.items.map((item) => item.productId) ?? [];
}

interface SuggestedProductsProps {
  excludedIds: string[];
  onSelect: (product: ProductResponse) => void;
  products: ProductResponse[];
}

/** The products under discussion in the chosen customer's chat. */
export function SuggestedProducts({ excludedIds, onSelect, products }: SuggestedProductsProps) {
  const { t } = useTranslation();
  const { currency } = useShop();
  const { control } = useFormContext<OrderFormValues>();
  const customer = useWatch({ control, name: "customer" });
  const suggestions = useSuggestedIds(customer?.conversationId ?? null)
    .filter((id) => !excludedIds.includes(id))
    .flatMap((id) => products.find((product) => product.id === id) ?? []);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Column>
      <Text color="textMuted" variant="caption">
        {t("orders.editor.suggestions")}
      </Text>
      {suggestions.map((product) => (
        <ListRow
          aria-label={t("orders.editor.addSuggestion", { name: product.name })}
          key={product.id}
          leading={<Thumbnail icon={Package} size={40} uri={product.thumbnailUrls[0]} />}
          numberOfLines={1}
          onPress={() => onSelect(product)}
          style={styles.row}
          subtitle={formatAmount(calculateFinalPrice(product, currency), currency)}
          title={product.name}
          trailing={<Icon color="accent" icon={Plus} size={24} />}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg, paddingVertical: spacing.xs },
});
