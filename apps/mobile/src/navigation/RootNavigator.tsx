import { useSession } from "../state";
import { AuthNavigator } from "./AuthNavigator";
import { ShopNavigator } from "./ShopNavigator";
import { ShopProviders } from "./ShopProviders";
import { useDeepLink } from "./useDeepLink";

export function RootNavigator() {
  const { shop } = useSession();
  // Read here, so that a link that arrives before sign-in opens afterwards.
  const { clearLink, link } = useDeepLink();
  if (shop === null) {
    return <AuthNavigator />;
  }
  return (
    <ShopProviders>
      <ShopNavigator link={link} onLinkOpened={clearLink} />
    </ShopProviders>
  );
}
