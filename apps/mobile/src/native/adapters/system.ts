import NativeClipboard from "@react-native-clipboard/clipboard";
import { Alert, Linking, Share } from "react-native";

import type { Clipboard, Dialogs, Links, ShareSheet } from "../system";

export const links: Links = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  openUrl: (url) => Linking.openURL(url),
  subscribe(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

export const dialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? "destructive" : "default",
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};

export const clipboard: Clipboard = {
  copyText: (text) => NativeClipboard.setString(text),
};

export const share: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
