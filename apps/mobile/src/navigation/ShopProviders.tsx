import type { ReactNode } from "react";

import { ChatProvider } from "../chat";
import { InboxListener } from "../inbox";
import { CatalogueListener } from "../products";
import { ShopListener } from "../settings";
import { RealtimeProvider } from "../state";
import { SyncProvider } from "../sync";

interface ShopProvidersProps {
  children: ReactNode;
}

/** The providers and listeners that run for as long as a shop is open, whichever screen shows. */
export function ShopProviders({ children }: ShopProvidersProps) {
  return (
    <RealtimeProvider>
      <SyncProvider>
        <CatalogueListener />
        <InboxListener />
        <ShopListener />
        <ChatProvider>{children}</ChatProvider>
      </SyncProvider>
    </RealtimeProvider>
  );
}
