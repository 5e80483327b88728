import { useCallback, useEffect, useState } from "react";

import { type LoginResult, parseLoginResult } from "../channels";
import { useServices } from "../native";

const CONVERSATION_LINK_PATTERN =
  /^mouy:\/\/conversations\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?(?:[?#]|$)/;

export type DeepLink = { conversationId: string } | { loginResult: LoginResult };

function parseConversationLink(url: string): DeepLink | null {
  const conversationId = url.toLowerCase().match(CONVERSATION_LINK_PATTERN)?.[1];
  return conversationId ? { conversationId } : null;
}

/** A Facebook login launches the app only if the system ended it while the login was open. */
function parseLaunchLink(url: string): DeepLink | null {
  const loginResult = parseLoginResult(url);
  return loginResult ? { loginResult } : parseConversationLink(url);
}

/** Holds the last known link until it is cleared. An unknown link is ignored. */
export function useDeepLink() {
  const { links } = useServices();
  const [link, setLink] = useState<DeepLink | null>(null);
  const clearLink = useCallback(() => setLink(null), []);

  useEffect(() => {
    void links.getInitialUrl().then((url) => url && setLink(parseLaunchLink(url)));
    return links.subscribe((url) => setLink((current) => parseConversationLink(url) ?? current));
  }, [links]);

  return { clearLink, link };
}
