import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { CatalogueParamList } from "./routes/catalogue";
import type { ChannelsParamList } from "./routes/channels";
import type { ChatParamList } from "./routes/chat";
import type { DraftsParamList } from "./routes/drafts";
import type { OrdersParamList } from "./routes/orders";
import type { PaymentsParamList } from "./routes/payments";

export type TabParamList = {
  Dashboard: undefined;
  Inbox: undefined;
  Orders: { status?: "pending" | "confirmed" | "paid" | "cancelled" } | undefined;
  Products: undefined;
  Settings: undefined;
};

export type RootParamList = CatalogueParamList &
  ChannelsParamList &
  ChatParamList &
  DraftsParamList &
  OrdersParamList &
  PaymentsParamList & {
    Account: undefined;
    Search: undefined;
    ShopSetup: undefined;
    SignIn: undefined;
    SignInCode: { email: string };
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
  };

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootParamList>
>;
