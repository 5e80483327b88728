import { useEffect } from "react";

import { type ApiClient, hasErrorCode, unwrapData } from "../api";
import type { ShopCreate, ShopResponse } from "../protocol";
import { useIsOnline, useOnlineMutation, useSession } from "../state";

export function useRequestCode() {
  const { api } = useSession();
  return useOnlineMutation({
    hasErrorToast: false,
    mutationFn: (email: string) => api.POST("/auth/code", { body: { email } }),
  });
}

export function useVerifyCode(email: string) {
  const { api, signIn } = useSession();
  return useOnlineMutation({
    hasErrorToast: false,
    mutationFn: (code: string) => unwrapData(api.POST("/auth/verify", { body: { code, email } })),
    onSuccess: ({ token }) => signIn(token),
  });
}

/** Opens the account's shop. Fails with `shop_not_found` if the account has none yet. */
export function useOpenExistingShop() {
  const { api, openShop } = useSession();
  const isOnline = useIsOnline();
  const { error, isPending, mutate } = useOnlineMutation({
    hasErrorToast: false,
    mutationFn: async () => openShop(await unwrapData(api.GET("/shop"))),
  });
  const needsSetup = hasErrorCode(error, "shop_not_found");

  useEffect(() => {
    if (isOnline && !needsSetup) {
      mutate();
    }
  }, [isOnline, mutate, needsSetup]);

  return { error, isFetching: isPending, needsSetup, refetch: () => mutate() };
}

async function createShop(api: ApiClient, body: ShopCreate): Promise<ShopResponse> {
  try {
    return await unwrapData(api.POST("/shop", { body }));
  } catch (error) {
    // An earlier attempt succeeded, but its response was lost.
    if (hasErrorCode(error, "shop_exists")) {
      return unwrapData(api.GET("/shop"));
    }
    throw error;
  }
}

export function useCreateShop() {
  const { api, openShop } = useSession();
  return useOnlineMutation({
    hasErrorToast: false,
    mutationFn: (body: ShopCreate) => createShop(api, body),
    onSuccess: (shop) => openShop(shop, { isNewShop: true }),
  });
}
