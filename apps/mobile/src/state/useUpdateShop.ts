import { unwrapData } from "../api";
import type { ShopUpdate } from "../protocol";
import { useSession } from "./SessionProvider";
import { useOnlineMutation } from "./useOnlineMutation";

export function useUpdateShop() {
  const { api, updateShop } = useSession();
  return useOnlineMutation({
    mutationFn: (body: ShopUpdate) => unwrapData(api.PATCH("/shop", { body })),
    onSuccess: (shop) => updateShop(shop),
  });
}
