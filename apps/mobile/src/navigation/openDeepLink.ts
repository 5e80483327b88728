import { type NavigationContainerRef, StackActions } from "@react-navigation/native";

import type { RootParamList } from "./types";
import type { DeepLink } from "./useDeepLink";

/** Only pushes screens, so an editor with unsaved changes stays on the stack. */
export function openDeepLink(
  navigation: NavigationContainerRef<RootParamList>,
  link: DeepLink,
): void {
  if ("loginResult" in link) {
    navigation.dispatch(StackActions.push("Channels"));
    navigation.dispatch(StackActions.push("LinkMessenger", link.loginResult));
  } else {
    // The route's `getId` reuses a screen that already shows this conversation.
    navigation.dispatch(StackActions.push("Conversation", link));
  }
}
