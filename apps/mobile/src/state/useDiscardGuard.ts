import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "./useConfirm";

/** Returns a function that asks whether to discard unsaved edits. */
function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  return () =>
    confirmAction({
      cancelLabel: t("common.keepEditing"),
      confirmLabel: t("common.discard"),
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

/** Returns a function that calls `onClose`, after a confirmation while `isDirty`. */
export function useGuardedClose(isDirty: boolean, onClose: () => void): () => Promise<void> {
  const confirmDiscard = useConfirmDiscard();
  return async () => {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  };
}
