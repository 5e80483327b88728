import Package from "lucide-react-native/icons/package";
import Search from "lucide-react-native/icons/search";
import { useCallback, useLayoutEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ChannelErrorBanner, useChannels } from "../channels";
import { UnsentMessageBanner } from "../chat";
import { Banner, IconButton, Screen } from "../design";
import { InboxEmptyState, type InboxFilter, InboxFilterBar, InboxList } from "../inbox";
import type { TabScreenProps } from "../navigation";
import { useCatalogue } from "../products";
import { OfflineBanner } from "../state";

export function InboxScreen({ navigation }: TabScreenProps<"Inbox">) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<InboxFilter>("all");
  const hasChannel = Boolean(useChannels().data?.length);
  const catalogue = useCatalogue();
  const hasNoProducts = catalogue.isLoaded && catalogue.products.length === 0;

  const openConversation = useCallback(
    (conversationId: string) => navigation.navigate("Conversation", { conversationId }),
    [navigation],
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon={Search}
          label={t("common.search")}
          onPress={() => navigation.navigate("Search")}
        />
      ),
    });
  }, [navigation, t]);

  return (
    <Screen layout="list">
      <OfflineBanner message={t("common.offlineMessages")} />
      <ChannelErrorBanner />
      <UnsentMessageBanner />
      {hasChannel && hasNoProducts && (
        <Banner
          actionLabel={t("common.add")}
          icon={Package}
          message={t("inbox.firstProductPrompt")}
          onAction={() => navigation.navigate("ProductEditor")}
          tone="accent"
        />
      )}
      <InboxFilterBar onChange={setFilter} value={filter} />
      <InboxList
        emptyState={
          <InboxEmptyState filter={filter} onLinkChannel={() => navigation.navigate("Channels")} />
        }
        filter={filter}
        key={filter}
        onOpenConversation={openConversation}
      />
    </Screen>
  );
}
