import { useTranslation } from "react-i18next";

import { countUnsentMessages } from "../chat";
import { type ShopStorage, useConfirm, useSession } from "../state";
import { countQueuedOperations } from "../sync";

async function countUnsyncedItems(storage: ShopStorage): Promise<number> {
  return (await countQueuedOperations(storage)) + (await countUnsentMessages(storage));
}

/**
 * Opening a shop erases what another shop's expired session left on the phone. Returns a function
 * that asks first if any of it is unsynced. `shopId` is undefined for an account without a shop.
 */
export function useConfirmShopChange() {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const { findOtherShopStorage } = useSession();

  return async function confirmShopChange(shopId: string | undefined): Promise<boolean> {
    const storage = await findOtherShopStorage(shopId);
    const count = storage === null ? 0 : await countUnsyncedItems(storage);
    if (count === 0) {
      return true;
    }
    return confirmAction({
      confirmLabel: t("common.discard"),
      message: t("auth.otherShopWarning", { count }),
      title: t("common.discardTitle"),
    });
  };
}
