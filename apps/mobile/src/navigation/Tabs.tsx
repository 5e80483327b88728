import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import ChartColumn from "lucide-react-native/icons/chart-column";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Package from "lucide-react-native/icons/package";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { fontFamilies, type IconComponent, spacing, typography, useTheme } from "../design";
import { useUnreadBadge } from "../inbox";
import { DashboardScreen } from "../screens/DashboardScreen";
import { InboxScreen } from "../screens/InboxScreen";
import { OrdersScreen } from "../screens/OrdersScreen";
import { ProductsScreen } from "../screens/ProductsScreen";
import { SettingsScreen } from "../screens/SettingsScreen";
import type { TabParamList } from "./types";

// Taller than the default, which clips the subscripts of Khmer labels.
const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, TabIcon: IconComponent): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <TabIcon color={color} size={22} />,
    title,
  };
}

export function Tabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const badge = useUnreadBadge();
  return (
    <Tab.Navigator
      screenOptions={{
        headerRightContainerStyle: styles.headerRight,
        headerShadowVisible: false,
        headerTitleAlign: "left",
        headerTitleStyle: typography.heading,
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: [styles.badge, { color: colors.onAccent }],
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: styles.label,
        tabBarStyle: { backgroundColor: colors.surface, height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        component={InboxScreen}
        name="Inbox"
        options={{
          ...createTabOptions(t("navigation.inbox"), MessagesSquare),
          tabBarAccessibilityLabel: badge
            ? t("navigation.inboxWithUnread", { badge })
            : t("navigation.inbox"),
          tabBarBadge: badge,
        }}
      />
      <Tab.Screen
        component={OrdersScreen}
        name="Orders"
        options={createTabOptions(t("navigation.orders"), ReceiptText)}
      />
      <Tab.Screen
        component={ProductsScreen}
        name="Products"
        options={createTabOptions(t("navigation.products"), Package)}
      />
      <Tab.Screen
        component={DashboardScreen}
        name="Dashboard"
        options={createTabOptions(t("navigation.dashboard"), ChartColumn)}
      />
      <Tab.Screen
        component={SettingsScreen}
        name="Settings"
        options={createTabOptions(t("navigation.settings"), Settings)}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  badge: { fontFamily: fontFamilies.bold, fontSize: 11 },
  headerRight: { paddingRight: spacing.xs },
  label: { fontSize: 11, lineHeight: 20, marginHorizontal: -spacing.xs },
});
