import type { Services, SocketClass } from "../../native";
import { createFakePlayer, createFakeRecorder } from "./audio";
import { createFakeAppState, createFakeNetwork, FakeIdleSocket } from "./connectivity";
import { createFakeFileStore } from "./files";
import { createFakePermissions } from "./permissions";
import { createFakePhotoPicker, createFakePhotoResizer } from "./photos";
import { createFakeStorage } from "./storage";
import {
  createFakeBrowser,
  createFakeClipboard,
  createFakeDialogs,
  createFakeLinks,
  createFakeShareSheet,
} from "./system";

function createDefaultServices() {
  return {
    apiBaseUrl: "https://api.mouy.test",
    deviceLocale: "en-US",
    fetch: (request: Request): Promise<Response> =>
      Promise.reject(new TypeError(`no fake fetch handles ${request.method} ${request.url}`)),
    createSocketClass: (_token: string): SocketClass => FakeIdleSocket,
    appState: createFakeAppState(),
    browser: createFakeBrowser(),
    clipboard: createFakeClipboard(),
    dialogs: createFakeDialogs(),
    files: createFakeFileStore(),
    keyValueStorage: createFakeStorage(),
    links: createFakeLinks(),
    network: createFakeNetwork(),
    permissions: createFakePermissions(),
    photoPicker: createFakePhotoPicker(),
    photoResizer: createFakePhotoResizer(),
    player: createFakePlayer(),
    recorder: createFakeRecorder(),
    secureStorage: createFakeStorage(),
    share: createFakeShareSheet(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createDefaultServices>;

/** In-memory services. Reusing the storages and `files` in a second call simulates a restart. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return { ...createDefaultServices(), ...overrides };
}
