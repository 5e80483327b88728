import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { createContext, type ReactNode, useContext, useLayoutEffect, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { useStore } from "zustand";

import type { ApiClient } from "../api";
import { createI18n } from "../i18n";
import { useServices } from "../native";
import type { ShopResponse } from "../protocol";
import { persistQueries } from "./queryPersistence";
import type { Session, SessionStore } from "./sessionStore";
import type { ShopStorage } from "./shopStorage";
import { useIsForeground, useIsOnline } from "./useDeviceState";

const SessionContext = createContext<Session | null>(null);

interface SessionProviderProps {
  children: ReactNode;
  store: SessionStore;
}

/** Provides the session together with its language and its query client. */
export function SessionProvider({ children, store }: SessionProviderProps) {
  const { appState } = useServices();
  const session = useStore(store);
  const { language, queryClient, shopStorage } = session;
  const i18n = useMemo(() => createI18n(language), [language]);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  // Layout effects run before the effects in which the children start their queries.
  useLayoutEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useLayoutEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  useLayoutEffect(
    () => (shopStorage ? persistQueries(queryClient, shopStorage, appState) : undefined),
    [appState, queryClient, shopStorage],
  );

  return (
    <SessionContext value={session}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </I18nextProvider>
    </SessionContext>
  );
}

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (session === null) {
    throw new Error("useSession must be called inside SessionProvider");
  }
  return session;
}

export function useApi(): ApiClient {
  return useSession().api;
}

export function useShop(): ShopResponse {
  const { shop } = useSession();
  if (shop === null) {
    throw new Error("useShop must be called after a shop has been opened");
  }
  return shop;
}

export function useShopStorage(): ShopStorage {
  const { shopStorage } = useSession();
  if (shopStorage === null) {
    throw new Error("useShopStorage must be called after a shop has been opened");
  }
  return shopStorage;
}
