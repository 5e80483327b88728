import { ShopSetupForm, useOpenExistingShop } from "../auth";
import { QueryFallbackScreen } from "../state";

export function ShopSetupScreen() {
  const shopLookup = useOpenExistingShop();
  if (shopLookup.needsSetup) {
    return <ShopSetupForm />;
  }
  return <QueryFallbackScreen query={shopLookup} />;
}
