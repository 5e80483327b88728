export type {
  PlaybackListeners,
  PlaybackProgress,
  Player,
  Recorder,
  Recording,
  RecordingListeners,
} from "./audio";
export type { AppLifecycle, Network, SocketClass, Unsubscribe } from "./connectivity";
export { type FileStore, type LocalFile, MissingFileError } from "./files";
export type { PermissionName, Permissions, PermissionStatus } from "./permissions";
export {
  calculateResizedSize,
  PHOTO_JPEG_QUALITY,
  type PhotoPicker,
  type PhotoResizer,
  type PhotoSize,
  type PickedPhoto,
} from "./photos";
export type { Services } from "./services";
export { ServicesProvider, useServices } from "./ServicesProvider";
export type { KeyValueStorage, SecureStorage } from "./storage";
export type {
  Clipboard,
  ConfirmationOptions,
  Dialogs,
  InAppBrowser,
  Links,
  ShareSheet,
} from "./system";
