import { useEffect, useMemo } from "react";

import { useServices } from "../native";
import { type ChatMessage, convertOutboxEntry } from "./chatMessage";
import { useChatStores } from "./ChatProvider";
import { useMessageHistory } from "./history/useMessageHistory";
import { useOutboxEntries } from "./outbox/hooks";

/** A conversation's outbox entries and server messages, newest first and each id once. */
export function useChatMessages(conversationId: string) {
  const { files } = useServices();
  const { outbox } = useChatStores();
  const entries = useOutboxEntries(conversationId);
  const { messages: serverMessages, query } = useMessageHistory(conversationId);
  const serverIds = useMemo(() => new Set(serverMessages.map(({ id }) => id)), [serverMessages]);

  // An entry whose response was lost is confirmed when the history includes it.
  useEffect(() => {
    entries.filter(({ id }) => serverIds.has(id)).forEach(({ id }) => outbox.removeEntry(id));
  }, [entries, outbox, serverIds]);

  const messages = useMemo((): ChatMessage[] => {
    const outboxMessages = entries
      .filter(({ id }) => !serverIds.has(id))
      .map((entry) => convertOutboxEntry(entry, files));
    return [...outboxMessages.reverse(), ...serverMessages];
  }, [entries, files, serverIds, serverMessages]);

  return { messages, query };
}
