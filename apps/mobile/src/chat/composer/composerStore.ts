import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { ShopStorage } from "../../state";

const FORMAT_VERSION = 1;

/** Unsent text by conversation id. */
type ComposerTexts = Record<string, string | undefined>;

export type ComposerStore = ReturnType<typeof createComposerStore>;

export function createComposerStore(storage: ShopStorage) {
  return createStore<ComposerTexts>()(
    persist(() => ({}), {
      name: "composerTexts",
      storage: createJSONStorage(() => storage),
      version: FORMAT_VERSION,
    }),
  );
}
