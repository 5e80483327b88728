import { ShopSetupForm, useOpenExistingShop } from "../auth";
import { Screen } from "../design";
import { QueryFallback } from "../state";

export function ShopSetupScreen() {
  const shopLookup = useOpenExistingShop();
  if (shopLookup.needsSetup) {
    return <ShopSetupForm />;
  }
  return (
    <Screen>
      <QueryFallback query={shopLookup} />
    </Screen>
  );
}
