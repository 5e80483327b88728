import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  "onBlur" | "onChangeText" | "ref" | "value"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to a string field of a form. The schema supplies translated messages. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  error,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      error={fieldState.error?.message ?? error}
      onBlur={field.onBlur}
      onChangeText={field.onChange}
      ref={field.ref}
      value={field.value}
    />
  );
}
