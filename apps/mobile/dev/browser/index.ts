import { createAsyncStorage } from "@react-native-async-storage/async-storage";

import type { Services } from "../../src/native";
import { createFakePermissions } from "../../src/testing/fakes";
import { appState, createSocketClass, network } from "./connectivity";
import { createFileStore } from "./files";
import { inAppBrowser } from "./inAppBrowser";
import { photoPicker, photoResizer } from "./photos";
import { createPlayer } from "./player";
import { createRecorder } from "./recorder";
import { clipboard, dialogs, links, secureStorage, share } from "./system";

export async function createBrowserServices(): Promise<Services> {
  return {
    apiBaseUrl: `${window.location.origin}/api`,
    deviceLocale: navigator.language,
    fetch: (request) => fetch(request),
    createSocketClass,
    appState,
    browser: inAppBrowser,
    clipboard,
    dialogs,
    files: await createFileStore(),
    keyValueStorage: createAsyncStorage("mouy"),
    links,
    network,
    // The browser shows its own prompt when a recording starts.
    permissions: createFakePermissions(),
    photoPicker,
    photoResizer,
    player: createPlayer(),
    recorder: createRecorder(),
    secureStorage,
    share,
  };
}
