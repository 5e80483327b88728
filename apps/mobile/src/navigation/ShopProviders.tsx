import type { ReactNode } from "react";

import { ChatProvider } from "../chat";
import { InboxListener } from "../inbox";
import { ShopListener } from "../settings";
import { RealtimeProvider } from "../state";

interface ShopProvidersProps {
  children: ReactNode;
}

/** The providers and listeners that run for as long as a shop is open, whichever screen shows. */
export function ShopProviders({ children }: ShopProvidersProps) {
  return (
    <RealtimeProvider>
      <InboxListener />
      <ShopListener />
      <ChatProvider>{children}</ChatProvider>
    </RealtimeProvider>
  );
}
