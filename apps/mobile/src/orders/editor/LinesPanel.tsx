import Plus from "lucide-react-native/icons/plus";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Panel, Separator, Sheet } from "../../design";
import { ProductPicker, useCatalogue } from "../../products";
import type { ProductResponse } from "../../protocol";
import { LineEditor } from "./LineEditor";
import { OptionPicker } from "./OptionPicker";
import { SuggestedProducts } from "./SuggestedProducts";
import { useLines } from "./useLines";

/** The sheet lists products until one is chosen. `lineIndex` is set for an existing line. */
interface SheetState {
  lineIndex?: number;
  optionLabels?: string[];
  product?: ProductResponse;
}

export function LinesPanel() {
  const { t } = useTranslation();
  const { products } = useCatalogue();
  const { addLine, changeOptions, fields, removeLine, stepQuantity } = useLines();
  const [sheet, setSheet] = useState<SheetState | null>(null);

  function selectProduct(product: ProductResponse) {
    if (product.options.length > 0) {
      setSheet({ product });
    } else {
      selectOptions(product, []);
    }
  }

  function selectOptions(product: ProductResponse, optionLabels: string[]) {
    if (sheet?.lineIndex === undefined) {
      addLine(product, optionLabels);
    } else {
      changeOptions(sheet.lineIndex, product, optionLabels);
    }
    setSheet(null);
  }

  return (
    <Panel title={t("orders.products")}>
      {fields.map(({ id, optionLabels, productId }, index) => (
        <Fragment key={id}>
          <LineEditor
            index={index}
            onChangeOptions={(product) => setSheet({ lineIndex: index, optionLabels, product })}
            onRemove={() => removeLine(index)}
            onStep={(step) => stepQuantity(index, step)}
            product={products.find((product) => product.id === productId)}
          />
          <Separator />
        </Fragment>
      ))}
      <SuggestedProducts
        excludedIds={fields.map((line) => line.productId)}
        onSelect={selectProduct}
        products={products}
      />
      <Button
        icon={Plus}
        label={t("orders.editor.addProduct")}
        onPress={() => setSheet({})}
        variant="secondary"
      />
      {/* One sheet serves both steps, because iOS cannot present a modal while another closes. */}
      {sheet && (
        <Sheet
          isVisible
          layout={sheet.product ? "form" : "list"}
          onClose={() => setSheet(null)}
          title={sheet.product?.name ?? t("orders.editor.addProduct")}
        >
          {sheet.product ? (
            <OptionPicker
              initialLabels={sheet.optionLabels}
              onSelect={selectOptions}
              product={sheet.product}
            />
          ) : (
            <ProductPicker onSelect={selectProduct} />
          )}
        </Sheet>
      )}
    </Panel>
  );
}
