import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Chip, Column, Row, Text } from "../../design";
import { calculateUnitPrice, type Currency, formatAmount } from "../../money";
import { getAvailableStock, StockLabel } from "../../products";
import type { ProductResponse } from "../../protocol";
import { useShop } from "../../state";
import { ChipGroup } from "./ChipGroup";

type Option = ProductResponse["options"][number];

/** Returns "" unless the option still offers `label` or has only one value. */
function getInitialLabel({ values }: Option, label: string | undefined): string {
  return values.find((value) => value.label === label || values.length === 1)?.label ?? "";
}

function formatValue({ label, priceDelta }: Option["values"][number], currency: Currency): string {
  const sign = Number(priceDelta) > 0 ? "+" : "";
  return Number(priceDelta) === 0 ? label : `${label} ${sign}${formatAmount(priceDelta, currency)}`;
}

interface OptionPickerProps {
  /** The options of the line being changed. Omitted for a new line. */
  initialLabels?: string[];
  onSelect: (product: ProductResponse, optionLabels: string[]) => void;
  product: ProductResponse;
}

export function OptionPicker({ initialLabels, onSelect, product }: OptionPickerProps) {
  const { t } = useTranslation();
  const { currency } = useShop();
  const [labels, setLabels] = useState(() =>
    product.options.map((option, index) => getInitialLabel(option, initialLabels?.[index])),
  );
  const isComplete = !labels.includes("");

  function selectLabel(optionIndex: number, label: string) {
    setLabels(labels.map((current, index) => (index === optionIndex ? label : current)));
  }

  return (
    <>
      {product.options.map((option, index) => (
        <Column key={option.name}>
          <Text variant="label">{option.name}</Text>
          <ChipGroup label={option.name}>
            {option.values.map((value) => (
              <Chip
                isSelected={value.label === labels[index]}
                key={value.label}
                label={formatValue(value, currency)}
                onPress={() => selectLabel(index, value.label)}
              />
            ))}
          </ChipGroup>
        </Column>
      ))}
      <Row justify="space-between" wrap>
        <Text variant="heading">
          {formatAmount(calculateUnitPrice(product, currency, labels), currency)}
        </Text>
        {isComplete && <StockLabel stock={getAvailableStock(product, labels)} />}
      </Row>
      <Button
        disabled={!isComplete}
        label={initialLabels ? t("common.done") : t("orders.editor.addToOrder")}
        onPress={() => onSelect(product, labels)}
      />
    </>
  );
}
