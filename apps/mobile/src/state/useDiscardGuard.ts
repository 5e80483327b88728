import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../native";

/** Returns a function that asks whether to discard unsaved edits. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return () =>
    dialogs.confirm({
      cancelLabel: t("common.keepEditing"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
      message: t("common.discardMessage"),
      title: t("common.discardTitle"),
    });
}

/**
 * Asks before the screen is removed while `isDirty`. Returns a function that disables the guard,
 * to be called before navigating away after a save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabled = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isDisabled.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isDisabled.current = true;
  }, []);
}
