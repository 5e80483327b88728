import { useEffect } from "react";

import { type ApiClient, hasErrorCode, unwrapData } from "../api";
import type { ShopResponse } from "../protocol";
import { useIsOnline, useOnlineMutation, useSession } from "../state";
import { useConfirmShopChange } from "./useConfirmShopChange";

async function findShop(api: ApiClient): Promise<ShopResponse | null> {
  try {
    return await unwrapData(api.GET("/shop"));
  } catch (error) {
    if (hasErrorCode(error, "shop_not_found")) {
      return null;
    }
    throw error;
  }
}

/** Opens the account's shop, or sets `needsSetup` if the account has none yet. */
export function useOpenExistingShop() {
  const { api, openShop, signOut } = useSession();
  const confirmShopChange = useConfirmShopChange();
  const isOnline = useIsOnline();

  async function openExistingShop() {
    const shop = await findShop(api);
    const isConfirmed = await confirmShopChange(shop?.id);
    if (!isConfirmed) {
      await signOut();
    } else if (shop !== null) {
      await openShop(shop);
    }
    return { needsSetup: isConfirmed && shop === null };
  }

  const { data, error, isPending, mutate } = useOnlineMutation({
    hasErrorToast: false,
    mutationFn: openExistingShop,
  });
  const needsSetup = data?.needsSetup ?? false;

  useEffect(() => {
    if (isOnline && !needsSetup) {
      mutate();
    }
  }, [isOnline, mutate, needsSetup]);

  return { error, isFetching: isPending, needsSetup, refetch: () => mutate() };
}
