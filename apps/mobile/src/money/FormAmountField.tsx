import type { ComponentProps } from "react";
import type { FieldValues } from "react-hook-form";
import { Platform } from "react-native";

import { FormTextField, Text } from "../design";
import { useShop } from "../state";
import { CURRENCY_SIGNS } from "./currency";
import type { AmountOptions } from "./parsing";

// The decimal pad has no minus key.
const SIGNED_KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

type FormAmountFieldProps<Values extends FieldValues, Output> = AmountOptions &
  ComponentProps<typeof FormTextField<Values, Output>>;

/** A form field with the shop's currency sign and a number keyboard. */
export function FormAmountField<Values extends FieldValues, Output = Values>({
  isSigned,
  ...fieldProps
}: FormAmountFieldProps<Values, Output>) {
  const { currency } = useShop();
  const sign = <Text color="textMuted">{CURRENCY_SIGNS[currency]}</Text>;
  return (
    <FormTextField
      keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : "decimal-pad"}
      leading={currency === "USD" && sign}
      trailing={currency === "KHR" && sign}
      {...fieldProps}
    />
  );
}
