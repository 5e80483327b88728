import type { Unsubscribe } from "./connectivity";

export interface InAppBrowser {
  /**
   * Opens `url` in a browser sheet. Resolves with the `mouy://` link that the page redirects to,
   * or with `null` if the user closes the sheet.
   */
  openAuthSession(url: string): Promise<string | null>;
}

export interface Links {
  /** The deep link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Reports deep links that arrive while the app is running. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
}

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves with `false` if the dialog is cancelled or dismissed. */
  confirm(options: ConfirmationOptions): Promise<boolean>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
}
