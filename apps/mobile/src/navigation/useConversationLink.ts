import { useCallback, useEffect, useState } from "react";

import { useServices } from "../native";

const CONVERSATION_LINK_PATTERN =
  /^mouy:\/\/conversations\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?(?:[?#]|$)/i;

export interface ConversationLink {
  clearLink: () => void;
  conversationId: string | null;
}

/** Holds the last `mouy://conversations/<id>` link until it is cleared. Other links are ignored. */
export function useConversationLink(): ConversationLink {
  const { links } = useServices();
  const [conversationId, setConversationId] = useState<string | null>(null);
  const clearLink = useCallback(() => setConversationId(null), []);

  useEffect(() => {
    function handleUrl(url: string | null) {
      const linkedId = url?.match(CONVERSATION_LINK_PATTERN)?.[1];
      if (linkedId !== undefined) {
        setConversationId(linkedId.toLowerCase());
      }
    }
    void links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [links]);

  return { clearLink, conversationId };
}
