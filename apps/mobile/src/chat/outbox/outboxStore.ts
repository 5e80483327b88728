import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { LocalFile, PhotoSize } from "../../native";
import type { ErrorCode, MediaResponse, MessageCreate } from "../../protocol";
import type { ShopStorage } from "../../state";

/** A change to `OutboxEntry` needs a new version and a `migrate` option. */
const FORMAT_VERSION = 1;
const STORAGE_KEY = "outbox";

/** A photo or a voice note has either `file` or `media`. */
export interface OutgoingMessage {
  durationSec?: number;
  /** A temporary file, which the outbox takes over and deletes after the upload. */
  file?: LocalFile & Partial<PhotoSize>;
  kind: MessageCreate["kind"];
  /** Media that is already on the server. */
  media?: (Pick<MediaResponse, "id" | "url"> & Partial<MediaResponse>) | null;
  text?: string | null;
}

export type OutboxFailure = ErrorCode | "missing_file" | "server_unreachable";

/** A message that the server has not confirmed. `id` becomes the id of the message and its upload. */
export interface OutboxEntry extends OutgoingMessage {
  conversationId: string;
  createdAt: string;
  /** Null while the entry is waiting or being sent. */
  failure: OutboxFailure | null;
  id: string;
}

interface OutboxState {
  /** Oldest first. */
  entries: OutboxEntry[];
}

// After a restart, sending an old message is the seller's decision.
function markInterrupted(entry: OutboxEntry): OutboxEntry {
  return { ...entry, failure: entry.failure ?? "server_unreachable" };
}

export function createOutboxStore(storage: ShopStorage, onLoadError: (error: unknown) => void) {
  return createStore<OutboxState>()(
    persist((): OutboxState => ({ entries: [] }), {
      merge(storedState, { entries }) {
        const storedEntries = (storedState as OutboxState | undefined)?.entries ?? [];
        return { entries: [...storedEntries.map(markInterrupted), ...entries] };
      },
      name: STORAGE_KEY,
      onRehydrateStorage: () => (_state, error) => {
        if (error) {
          onLoadError(error);
        }
      },
      storage: createJSONStorage(() => storage),
      version: FORMAT_VERSION,
    }),
  );
}

/** Reads the stored outbox of a shop that has no `ChatProvider` mounted. */
export async function countUnsentMessages(storage: ShopStorage): Promise<number> {
  const storedValue = await createJSONStorage<OutboxState>(() => storage)?.getItem(STORAGE_KEY);
  return storedValue?.state.entries.length ?? 0;
}
