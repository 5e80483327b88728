import type { Player, Recorder } from "./audio";
import type { AppLifecycle, Network, SocketClass } from "./connectivity";
import type { FileStore } from "./files";
import type { Permissions } from "./permissions";
import type { PhotoPicker, PhotoResizer } from "./photos";
import type { KeyValueStorage, SecureStorage } from "./storage";
import type { Clipboard, Dialogs, InAppBrowser, Links, ShareSheet } from "./system";

/** Everything that the app needs from its host. The entry point passes it to `App`. */
export interface Services {
  /** An absolute `http(s)://` address without a trailing slash. */
  apiBaseUrl: string;
  /** A BCP 47 tag such as `km-KH`. */
  deviceLocale: string;
  fetch(request: Request): Promise<Response>;
  /** Returns a WebSocket class whose handshake carries the session `token`. */
  createSocketClass(token: string): SocketClass;
  appState: AppLifecycle;
  browser: InAppBrowser;
  clipboard: Clipboard;
  dialogs: Dialogs;
  files: FileStore;
  keyValueStorage: KeyValueStorage;
  links: Links;
  network: Network;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  photoResizer: PhotoResizer;
  player: Player;
  recorder: Recorder;
  secureStorage: SecureStorage;
  share: ShareSheet;
}
