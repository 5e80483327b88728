import { v4 as createUuid } from "uuid";

import { type ApiClient, ApiError, isTransientError, unwrapData } from "../../api";
import { uploadMedia } from "../../media";
import { type FileStore, type LocalFile, MissingFileError } from "../../native";
import type { MessageResponse } from "../../protocol";
import type { ShopStorage } from "../../state";
import {
  createOutboxStore,
  type OutboxEntry,
  type OutboxFailure,
  type OutgoingMessage,
} from "./outboxStore";

interface OutboxOptions {
  api: ApiClient;
  files: FileStore;
  onAccepted: (message: MessageResponse) => void;
  onLoadError: (error: unknown) => void;
  shopId: string;
  storage: ShopStorage;
}

export type Outbox = ReturnType<typeof createOutbox>;

function classifyFailure(error: unknown): OutboxFailure {
  if (error instanceof MissingFileError) {
    return "missing_file";
  }
  return error instanceof ApiError && error.code ? error.code : "server_unreachable";
}

/** Holds each message until the server has it. A conversation sends one at a time, in order. */
export function createOutbox({
  api,
  files,
  onAccepted,
  onLoadError,
  shopId,
  storage,
}: OutboxOptions) {
  const store = createOutboxStore(storage, onLoadError);
  const sendingConversationIds = new Set<string>();

  function findEntry(id: string): OutboxEntry | undefined {
    return store.getState().entries.find((entry) => entry.id === id);
  }

  function listPendingEntries(conversationId: string): OutboxEntry[] {
    const { entries } = store.getState();
    return entries.filter((entry) => entry.conversationId === conversationId && !entry.failure);
  }

  function updateEntry(id: string, changes: Partial<OutboxEntry>): void {
    store.setState(({ entries }) => ({
      entries: entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)),
    }));
  }

  function removeEntry(id: string): void {
    const removedEntry = findEntry(id);
    if (removedEntry) {
      store.setState(({ entries }) => ({ entries: entries.filter((entry) => entry.id !== id) }));
    }
    if (removedEntry?.file) {
      void files.deleteFile(removedEntry.file);
    }
  }

  async function postEntry({ conversationId, file, id, kind, media, text }: OutboxEntry) {
    if (file && !media) {
      updateEntry(id, { media: await uploadMedia(api, files, file, id) });
    }
    return unwrapData(
      api.POST("/conversations/{conversation_id}/messages", {
        body: { id, kind, mediaId: file ? id : media?.id, text },
        params: { path: { conversation_id: conversationId } },
      }),
    );
  }

  async function sendEntry(entry: OutboxEntry): Promise<void> {
    try {
      onAccepted(await postEntry(entry));
      removeEntry(entry.id);
    } catch (error) {
      // Later messages must not overtake one that is worth retrying. An entry that is gone was
      // confirmed by a socket event, so only its response was lost.
      const isBlocking = isTransientError(error) && findEntry(entry.id) !== undefined;
      const failedEntries = isBlocking ? listPendingEntries(entry.conversationId) : [entry];
      failedEntries.forEach(({ id }) => updateEntry(id, { failure: classifyFailure(error) }));
    }
  }

  async function sendPendingEntries(conversationId: string): Promise<void> {
    const [entry] = listPendingEntries(conversationId);
    if (entry && !sendingConversationIds.has(conversationId)) {
      sendingConversationIds.add(conversationId);
      await sendEntry(entry);
      sendingConversationIds.delete(conversationId);
      await sendPendingEntries(conversationId);
    }
  }

  // If the storage is full, the message is sent from its temporary file.
  function persistFile(file: LocalFile): Promise<LocalFile> {
    return files.persistFile(shopId, file).catch(() => file);
  }

  async function addEntry(conversationId: string, message: OutgoingMessage): Promise<void> {
    const entry: OutboxEntry = {
      ...message,
      conversationId,
      createdAt: new Date().toISOString(),
      failure: null,
      file: message.file && { ...message.file, ...(await persistFile(message.file)) },
      id: createUuid(),
    };
    const write = store.setState(({ entries }) => ({ entries: [...entries, entry] }));
    // The entry is stored before its request starts, but a full disk does not prevent sending.
    await Promise.allSettled([write]);
    void sendPendingEntries(conversationId);
  }

  function retryEntry({ conversationId, id }: Pick<OutboxEntry, "conversationId" | "id">): void {
    updateEntry(id, { failure: null });
    void sendPendingEntries(conversationId);
  }

  return { addEntry, removeEntry, retryEntry, store };
}
