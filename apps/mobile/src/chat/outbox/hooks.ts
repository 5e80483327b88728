import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { showToast } from "../../design";
import { useErrorMessage } from "../../i18n";
import { useChatStores } from "../ChatProvider";
import type { OutboxEntry, OutgoingMessage } from "./outboxStore";

/**
 * Returns a function that adds messages to the outbox, in the order of its arguments. A failed
 * delivery does not reject: it shows on the message, with Retry.
 */
export function useSendMessage(conversationId: string) {
  const { outbox } = useChatStores();
  const getErrorMessage = useErrorMessage();
  return async function sendMessage(...messages: OutgoingMessage[]): Promise<void> {
    try {
      for (const message of messages) {
        await outbox.addEntry(conversationId, message);
      }
    } catch (error) {
      showToast(getErrorMessage(error), "danger");
    }
  };
}

export function useOutboxEntries(conversationId: string): OutboxEntry[] {
  const { outbox } = useChatStores();
  return useStore(
    outbox.store,
    useShallow(({ entries }) => entries.filter((entry) => entry.conversationId === conversationId)),
  );
}

export function useUnsentMessageCount(): number {
  return useStore(useChatStores().outbox.store, ({ entries }) => entries.length);
}
