import { useTranslation } from "react-i18next";

import { type ConfirmationOptions, useServices } from "../native";

type Confirmation = Partial<ConfirmationOptions> &
  Pick<ConfirmationOptions, "confirmLabel" | "title">;

/** Returns a function that shows a dialog, by default a destructive one with a Cancel button. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return (confirmation) =>
    dialogs.confirm({ cancelLabel: t("common.cancel"), isDestructive: true, ...confirmation });
}
