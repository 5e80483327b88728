import { useQueryClient } from "@tanstack/react-query";
import { createContext, type ReactNode, useContext, useState } from "react";

import { useServices } from "../native";
import { useApi, useShop, useShopStorage } from "../state";
import { type ComposerStore, createComposerStore } from "./composer/composerStore";
import { cacheMessage } from "./history/historyCache";
import { useMessageEvents } from "./history/useMessageEvents";
import { createOutbox, type Outbox } from "./outbox/createOutbox";

interface ChatStores {
  composerStore: ComposerStore;
  outbox: Outbox;
}

const ChatContext = createContext<ChatStores | null>(null);

interface ChatProviderProps {
  children: ReactNode;
}

/** Mounted once per session, so messages keep sending after their screen closes. */
export function ChatProvider({ children }: ChatProviderProps) {
  const api = useApi();
  const queryClient = useQueryClient();
  const shop = useShop();
  const storage = useShopStorage();
  const { files } = useServices();
  const [loadError, setLoadError] = useState<unknown>();
  const [stores] = useState<ChatStores>(() => ({
    composerStore: createComposerStore(storage),
    outbox: createOutbox({
      api,
      files,
      onAccepted: (message) => cacheMessage(queryClient, message),
      onLoadError: setLoadError,
      shopId: shop.id,
      storage,
    }),
  }));
  useMessageEvents(stores.outbox);

  // The next message would overwrite the stored entries that could not be read.
  if (loadError) {
    throw loadError;
  }
  return <ChatContext value={stores}>{children}</ChatContext>;
}

export function useChatStores(): ChatStores {
  const stores = useContext(ChatContext);
  if (stores === null) {
    throw new Error("chat hooks must be called inside ChatProvider");
  }
  return stores;
}
