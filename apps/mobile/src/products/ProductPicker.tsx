import Package from "lucide-react-native/icons/package";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../design";
import type { ProductResponse } from "../protocol";
import { QueryFallback } from "../state";
import { ProductList } from "./ProductList";
import { useCatalogue } from "./useCatalogue";

interface ProductPickerProps {
  onSelect: (product: ProductResponse) => void;
}

/** The searchable list of active products, for a sheet with `layout="list"`. */
export function ProductPicker({ onSelect }: ProductPickerProps) {
  const { t } = useTranslation();
  const { isLoaded, products, query } = useCatalogue();
  const activeProducts = useMemo(() => products.filter((product) => product.active), [products]);
  if (activeProducts.length > 0) {
    return <ProductList onSelect={onSelect} products={activeProducts} />;
  }
  if (!isLoaded) {
    return <QueryFallback query={query} />;
  }
  return (
    <EmptyState
      icon={Package}
      message={t("products.picker.emptyMessage")}
      title={t("products.picker.emptyTitle")}
    />
  );
}
