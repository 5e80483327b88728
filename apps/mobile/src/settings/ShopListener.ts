import { unwrapData } from "../api";
import { useCatchUp, useSession } from "../state";

/** Fetches changes that another phone has made to the shop. */
export function ShopListener() {
  const { api, updateShop } = useSession();
  useCatchUp(async () => updateShop(await unwrapData(api.GET("/shop"))));
  return null;
}
