import Package from "lucide-react-native/icons/package";
import Plus from "lucide-react-native/icons/plus";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Screen } from "../design";
import type { TabScreenProps } from "../navigation";
import { ProductList, useCatalogue } from "../products";
import type { ProductResponse } from "../protocol";
import { QueryFallback, usePullToRefresh } from "../state";
import { SyncBanner } from "../sync";

export function ProductsScreen({ navigation }: TabScreenProps<"Products">) {
  const { t } = useTranslation();
  const { isLoaded, products, query } = useCatalogue();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const openProduct = useCallback(
    (product: ProductResponse) => navigation.navigate("ProductEditor", { productId: product.id }),
    [navigation],
  );

  function renderContent() {
    if (products.length > 0) {
      return <ProductList {...pullToRefresh} onSelect={openProduct} products={products} />;
    }
    if (!isLoaded) {
      return <QueryFallback query={query} />;
    }
    return (
      <EmptyState
        icon={Package}
        message={t("products.emptyMessage")}
        title={t("products.emptyTitle")}
      />
    );
  }

  return (
    <Screen
      footer={
        <Button
          icon={Plus}
          label={t("products.add")}
          onPress={() => navigation.navigate("ProductEditor")}
        />
      }
      header={<SyncBanner />}
      layout="list"
    >
      {renderContent()}
    </Screen>
  );
}
