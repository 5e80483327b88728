import type {
  Clipboard,
  ConfirmationOptions,
  Dialogs,
  InAppBrowser,
  Links,
  ShareSheet,
} from "../../native";
import { createEmitter } from "./emitter";

export interface FakeBrowser extends InAppBrowser {
  readonly openedUrls: string[];
}

/** Without `redirectUrl`, the user closes the sheet. */
export function createFakeBrowser({ redirectUrl }: { redirectUrl?: string } = {}): FakeBrowser {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    async openAuthSession(url) {
      openedUrls.push(url);
      return redirectUrl ?? null;
    },
  };
}

export interface FakeLinks extends Links {
  readonly openedUrls: string[];
  emitUrl(url: string): void;
}

export function createFakeLinks({ initialUrl }: { initialUrl?: string } = {}): FakeLinks {
  const { emit, subscribe } = createEmitter<string>();
  const openedUrls: string[] = [];
  return {
    openedUrls,
    emitUrl: emit,
    subscribe,
    getInitialUrl: async () => initialUrl ?? null,
    async openUrl(url) {
      openedUrls.push(url);
    },
  };
}

export interface FakeDialogs extends Dialogs {
  readonly confirmations: ConfirmationOptions[];
}

export function createFakeDialogs({ isConfirmed = true } = {}): FakeDialogs {
  const confirmations: ConfirmationOptions[] = [];
  return {
    confirmations,
    async confirm(options) {
      confirmations.push(options);
      return isConfirmed;
    },
  };
}

export interface FakeClipboard extends Clipboard {
  readonly copiedTexts: string[];
}

export function createFakeClipboard(): FakeClipboard {
  const copiedTexts: string[] = [];
  return { copiedTexts, copyText: (text) => copiedTexts.push(text) };
}

export interface FakeShareSheet extends ShareSheet {
  readonly sharedTexts: string[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedTexts: string[] = [];
  return {
    sharedTexts,
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
}
