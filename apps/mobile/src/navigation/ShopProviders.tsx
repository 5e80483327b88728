import type { ReactNode } from "react";

import { ChannelsListener } from "../channels";
import { ChatProvider } from "../chat";
import { DashboardListener } from "../dashboard";
import { DeliveryZonesListener } from "../delivery";
import { DraftsListener } from "../drafts";
import { InboxListener } from "../inbox";
import { OrdersListener } from "../orders";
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
        <ChannelsListener />
        <DashboardListener />
        <DeliveryZonesListener />
        <DraftsListener />
        <InboxListener />
        <OrdersListener />
        <ShopListener />
        <ChatProvider>{children}</ChatProvider>
      </SyncProvider>
    </RealtimeProvider>
  );
}
