import { useSession } from "../state";
import { AuthNavigator } from "./AuthNavigator";
import { ShopNavigator } from "./ShopNavigator";
import { ShopProviders } from "./ShopProviders";
import { useConversationLink } from "./useConversationLink";

export function RootNavigator() {
  const { shop } = useSession();
  // Read here, so that a link that arrives before sign-in opens afterwards.
  const conversationLink = useConversationLink();
  if (shop === null) {
    return <AuthNavigator />;
  }
  return (
    <ShopProviders>
      <ShopNavigator conversationLink={conversationLink} />
    </ShopProviders>
  );
}
