import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { hideStaleToast } from "../design";
import { useSession } from "../state";
import { openDeepLink } from "./openDeepLink";
import { ShopStack } from "./ShopStack";
import type { RootParamList } from "./types";
import type { DeepLink } from "./useDeepLink";
import { useNavigationTheme } from "./useNavigationTheme";

const NEW_SHOP_STATE = { routes: [{ name: "Tabs" }, { name: "Channels" }] };

interface ShopNavigatorProps {
  link: DeepLink | null;
  onLinkOpened: () => void;
}

export function ShopNavigator({ link, onLinkOpened }: ShopNavigatorProps) {
  const { isNewShop } = useSession();
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<RootParamList>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && link !== null) {
      openDeepLink(navigationRef, link);
      onLinkOpened();
    }
  }, [isReady, link, navigationRef, onLinkOpened]);

  return (
    <NavigationContainer
      initialState={isNewShop ? NEW_SHOP_STATE : undefined}
      onReady={() => setIsReady(true)}
      onStateChange={hideStaleToast}
      ref={navigationRef}
      theme={theme}
    >
      <ShopStack />
    </NavigationContainer>
  );
}
