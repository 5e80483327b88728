import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { Button, List, Screen } from "../design";
import type { ScreenProps } from "../navigation";
import { NoSavedReplies, SavedReplyRow, useSavedReplies } from "../savedReplies";
import { OfflineBanner, QueryFallback, usePullToRefresh } from "../state";

export function SavedRepliesScreen({ navigation }: ScreenProps<"SavedReplies">) {
  const { t } = useTranslation();
  const query = useSavedReplies();
  const pullToRefresh = usePullToRefresh(query.refetch);
  return (
    <Screen
      footer={
        <Button
          icon={Plus}
          label={t("savedReplies.add")}
          onPress={() => navigation.navigate("SavedReplyEditor")}
        />
      }
      header={<OfflineBanner />}
      layout="list"
    >
      <List
        {...pullToRefresh}
        data={query.data}
        ListEmptyComponent={query.data ? <NoSavedReplies /> : <QueryFallback query={query} />}
        renderItem={({ item }) => (
          <SavedReplyRow
            hasChevron
            onPress={() => navigation.navigate("SavedReplyEditor", { savedReplyId: item.id })}
            reply={item}
          />
        )}
      />
    </Screen>
  );
}
