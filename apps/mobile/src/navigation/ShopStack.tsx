import { useTranslation } from "react-i18next";

import { AccountScreen } from "../screens/AccountScreen";
import { AiSettingsScreen } from "../screens/AiSettingsScreen";
import { AlertsScreen } from "../screens/AlertsScreen";
import { ChannelsScreen } from "../screens/ChannelsScreen";
import { ConversationScreen } from "../screens/ConversationScreen";
import { DeliveryZonesScreen } from "../screens/DeliveryZonesScreen";
import { LinkMessengerScreen } from "../screens/LinkMessengerScreen";
import { LinkTelegramScreen } from "../screens/LinkTelegramScreen";
import { OrderDetailScreen } from "../screens/OrderDetailScreen";
import { OrderEditorScreen } from "../screens/OrderEditorScreen";
import { PaymentsScreen } from "../screens/PaymentsScreen";
import { PhotoViewerScreen } from "../screens/PhotoViewerScreen";
import { ProductEditorScreen } from "../screens/ProductEditorScreen";
import { SavedRepliesScreen } from "../screens/SavedRepliesScreen";
import { SavedReplyEditorScreen } from "../screens/SavedReplyEditorScreen";
import { SearchScreen } from "../screens/SearchScreen";
import { SyncScreen } from "../screens/SyncScreen";
import { Stack } from "./Stack";
import { Tabs } from "./Tabs";
import { useStackOptions } from "./useStackOptions";

export function ShopStack() {
  const { t } = useTranslation();
  const stackOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen component={Tabs} name="Tabs" options={{ headerShown: false }} />
      <Stack.Screen
        component={AccountScreen}
        name="Account"
        options={{ title: t("account.title") }}
      />
      <Stack.Screen
        component={AiSettingsScreen}
        name="AiSettings"
        options={{ title: t("settings.titles.AiSettings") }}
      />
      <Stack.Screen
        component={AlertsScreen}
        name="Alerts"
        options={{ title: t("settings.titles.Alerts") }}
      />
      <Stack.Screen
        component={ChannelsScreen}
        name="Channels"
        options={{ title: t("channels.title") }}
      />
      <Stack.Screen
        component={ConversationScreen}
        getId={({ params }) => params.conversationId}
        name="Conversation"
        options={{ title: "" }}
      />
      <Stack.Screen
        component={DeliveryZonesScreen}
        name="DeliveryZones"
        options={{ title: t("delivery.title") }}
      />
      <Stack.Screen
        component={LinkMessengerScreen}
        name="LinkMessenger"
        options={{ title: t("channels.linkPage") }}
      />
      <Stack.Screen
        component={LinkTelegramScreen}
        name="LinkTelegram"
        options={{ title: t("channels.linkBot") }}
      />
      <Stack.Screen
        component={OrderDetailScreen}
        name="OrderDetail"
        options={{ title: t("orders.order") }}
      />
      <Stack.Screen
        component={OrderEditorScreen}
        name="OrderEditor"
        options={({ route }) => ({
          title: route.params?.orderId ? t("orders.editOrder") : t("orders.newOrder"),
        })}
      />
      <Stack.Screen
        component={PaymentsScreen}
        name="Payments"
        options={{ title: t("payments.title") }}
      />
      <Stack.Screen
        component={PhotoViewerScreen}
        name="PhotoViewer"
        options={{ animation: "fade", gestureEnabled: false, headerShown: false }}
      />
      <Stack.Screen
        component={ProductEditorScreen}
        name="ProductEditor"
        options={({ route }) => ({
          title: t(
            route.params?.productId ? "products.editor.editTitle" : "products.editor.newTitle",
          ),
        })}
      />
      <Stack.Screen
        component={SavedRepliesScreen}
        name="SavedReplies"
        options={{ title: t("savedReplies.title") }}
      />
      <Stack.Screen
        component={SavedReplyEditorScreen}
        name="SavedReplyEditor"
        options={({ route }) => ({
          title: route.params ? t("savedReplies.editTitle") : t("savedReplies.newTitle"),
        })}
      />
      <Stack.Screen
        component={SearchScreen}
        name="Search"
        options={{ title: t("common.search") }}
      />
      <Stack.Screen component={SyncScreen} name="Sync" options={{ title: t("sync.title") }} />
    </Stack.Navigator>
  );
}
