import type { Clipboard, Dialogs, Links, SecureStorage, ShareSheet } from "../../src/native";

export const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

/** Opening the preview at `/?deepLink=mouy://…` simulates a launch by that link. */
export const links: Links = {
  getInitialUrl: async () => new URLSearchParams(window.location.search).get("deepLink"),
  subscribe: () => () => {},
  async openUrl(url) {
    window.open(url, "_blank", "noopener");
  },
};

export const dialogs: Dialogs = {
  // eslint-disable-next-line no-alert -- the browser's counterpart of the system dialog
  confirm: async ({ title, message = "" }) => window.confirm(`${title}\n\n${message}`.trim()),
};

export const clipboard: Clipboard = {
  copyText: (text) => navigator.clipboard.writeText(text),
};

/** Most desktop browsers have no share sheet, so the text goes to the clipboard. */
export const share: ShareSheet = {
  shareText: (text) => navigator.clipboard.writeText(text),
};
