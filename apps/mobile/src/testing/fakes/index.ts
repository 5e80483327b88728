export { createFakePlayer } from "./audio";
export { createFakeAppState, createFakeNetwork } from "./connectivity";
export { createFakeFileStore, PHOTO_FILE } from "./files";
export { createFakePermissions } from "./permissions";
export { createFakePhotoPicker } from "./photos";
export { createFakeServices, type FakeServices } from "./services";
export { createFakeStorage } from "./storage";
export { createFakeBrowser, createFakeDialogs, createFakeLinks } from "./system";
