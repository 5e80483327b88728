import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { LoginResult } from "../channels";
import type { ViewerPhoto } from "../media";
import type { OrderStatus } from "../orders";

export type TabParamList = {
  Dashboard: undefined;
  Inbox: undefined;
  Orders: { status?: OrderStatus } | undefined;
  Products: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Account: undefined;
  AiSettings: undefined;
  Alerts: undefined;
  Channels: undefined;
  Conversation: { conversationId: string; messageId?: string };
  DeliveryZones: undefined;
  /** Has params when the system ended the app during the login and its deep link restarted it. */
  LinkMessenger: LoginResult | undefined;
  LinkTelegram: { botUsername: string | null } | undefined;
  OrderDetail: { orderId: string };
  OrderEditor: { conversationId?: string; orderId?: string } | undefined;
  Payments: undefined;
  PhotoViewer: ViewerPhoto;
  ProductEditor: { duplicateFromId?: string; productId?: string } | undefined;
  SavedReplies: undefined;
  SavedReplyEditor: { savedReplyId: string } | undefined;
  Search: undefined;
  ShopSetup: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
  Sync: undefined;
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
