import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import Config from "react-native-config";

import type { Services } from "../services";
import { createAppState, createNetwork, createSocketClass } from "./connectivity";
import { files } from "./files";
import { createInAppBrowser } from "./inAppBrowser";
import { permissions } from "./permissions";
import { photoPicker } from "./photoPicker";
import { photoResizer } from "./photoResizer";
import { createPlayer } from "./player";
import { createRecorder } from "./recorder";
import { secureStorage } from "./storage";
import { clipboard, dialogs, links, share } from "./system";

export function createNativeServices(): Services {
  if (!Config.API_URL) {
    throw new Error("API_URL is not set in the build's .env.debug or .env.release file");
  }
  return {
    apiBaseUrl: Config.API_URL.replace(/\/$/, ""),
    deviceLocale: Intl.DateTimeFormat().resolvedOptions().locale,
    fetch: (request) => fetch(request),
    createSocketClass,
    appState: createAppState(),
    browser: createInAppBrowser(links),
    clipboard,
    dialogs,
    files,
    keyValueStorage: createAsyncStorage("mouy"),
    links,
    network: createNetwork(),
    permissions,
    photoPicker,
    photoResizer,
    player: createPlayer(),
    recorder: createRecorder(),
    secureStorage,
    share,
  };
}
