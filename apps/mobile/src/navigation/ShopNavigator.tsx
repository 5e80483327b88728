import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { AccountScreen } from "../screens/AccountScreen";
import { useSession } from "../state";
import { renderCatalogueRoutes } from "./routes/catalogue";
import { renderChannelsRoutes } from "./routes/channels";
import { renderChatRoutes } from "./routes/chat";
import { renderDraftsRoutes } from "./routes/drafts";
import { renderOrdersRoutes } from "./routes/orders";
import { renderPaymentsRoutes } from "./routes/payments";
import { Stack } from "./Stack";
import { Tabs } from "./Tabs";
import type { RootParamList } from "./types";
import type { ConversationLink } from "./useConversationLink";
import { useNavigationTheme } from "./useNavigationTheme";
import { useStackOptions } from "./useStackOptions";

const NEW_SHOP_STATE = { routes: [{ name: "Tabs" }, { name: "Channels" }] };

interface ShopNavigatorProps {
  conversationLink: ConversationLink;
}

export function ShopNavigator({
  conversationLink: { clearLink, conversationId },
}: ShopNavigatorProps) {
  const { t } = useTranslation();
  const { isNewShop } = useSession();
  const theme = useNavigationTheme();
  const stackOptions = useStackOptions();
  const navigationRef = useNavigationContainerRef<RootParamList>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || conversationId === null) {
      return;
    }
    const route = navigationRef.getCurrentRoute();
    const isOpen =
      route?.name === "Conversation" && route.params?.conversationId === conversationId;
    if (!isOpen) {
      // A push keeps an editor with unsaved changes on the stack.
      navigationRef.dispatch(StackActions.push("Conversation", { conversationId }));
    }
    clearLink();
  }, [clearLink, conversationId, isReady, navigationRef]);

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
