import { type ApiClient, hasErrorCode, unwrapData } from "../api";
import { useServices } from "../native";
import type { ShopCreate, ShopResponse } from "../protocol";
import { savePendingEmail, useOnlineMutation, useSession } from "../state";

export function useRequestCode() {
  const { api } = useSession();
  const { keyValueStorage } = useServices();
  return useOnlineMutation({
    hasErrorToast: false,
    mutationFn: (email: string) => api.POST("/auth/code", { body: { email } }),
    onSuccess: (_response, email) => savePendingEmail(keyValueStorage, email),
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
