import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { AccountScreen } from "../screens/AccountScreen";
import { SearchScreen } from "../screens/SearchScreen";
import { useSession } from "../state";
import { openDeepLink } from "./openDeepLink";
import { renderCatalogueRoutes } from "./routes/catalogue";
import { renderChannelsRoutes } from "./routes/channels";
import { renderChatRoutes } from "./routes/chat";
import { renderDraftsRoutes } from "./routes/drafts";
import { renderOrdersRoutes } from "./routes/orders";
import { renderPaymentsRoutes } from "./routes/payments";
import { Stack } from "./Stack";
import { Tabs } from "./Tabs";
import type { RootParamList } from "./types";
import type { DeepLink } from "./useDeepLink";
import { useNavigationTheme } from "./useNavigationTheme";
import { useStackOptions } from "./useStackOptions";

const NEW_SHOP_STATE = { routes: [{ name: "Tabs" }, { name: "Channels" }] };

interface ShopNavigatorProps {
  link: DeepLink | null;
  onLinkOpened: () => void;
}

export function ShopNavigator({ link, onLinkOpened }: ShopNavigatorProps) {
  const { t } = useTranslation();
  const { isNewShop } = useSession();
  const theme = useNavigationTheme();
  const stackOptions = useStackOptions();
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
      ref={navigationRef}
      theme={theme}
    >
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen component={Tabs} name="Tabs" options={{ headerShown: false }} />
        <Stack.Screen
          component={AccountScreen}
          name="Account"
          options={{ title: t("account.title") }}
        />
        <Stack.Screen
          component={SearchScreen}
          name="Search"
          options={{ title: t("common.search") }}
        />
        {renderCatalogueRoutes(t)}
        {renderChannelsRoutes(t)}
        {renderChatRoutes(t)}
        {renderDraftsRoutes(t)}
        {renderOrdersRoutes(t)}
        {renderPaymentsRoutes(t)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
