import { Sheet } from "../design";
import type { ProductResponse } from "../protocol";
import { ProductPicker } from "./ProductPicker";

interface ProductPickerSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Does not close the sheet. */
  onSelect: (product: ProductResponse) => void;
  title: string;
}

export function ProductPickerSheet({
  isVisible,
  onClose,
  onSelect,
  title,
}: ProductPickerSheetProps) {
  return (
    <Sheet isVisible={isVisible} layout="list" onClose={onClose} title={title}>
      <ProductPicker onSelect={onSelect} />
    </Sheet>
  );
}
