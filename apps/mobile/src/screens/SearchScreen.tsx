import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EmptyState, Screen, SearchField, spacing } from "../design";
import type { ScreenProps } from "../navigation";
import { SearchResults } from "../search";

const MAX_QUERY_LENGTH = 100;

export function SearchScreen({ navigation }: ScreenProps<"Search">) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  return (
    <Screen layout="list">
      <SearchField
        autoFocus
        containerStyle={styles.field}
        label={t("search.label")}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setText}
        value={text}
      />
      {text.trim() === "" ? (
        <EmptyState
          icon={Search}
          message={t("search.promptMessage")}
          title={t("search.promptTitle")}
        />
      ) : (
        <SearchResults
          onOpenConversation={(conversationId, messageId) =>
            navigation.navigate("Conversation", { conversationId, messageId })
          }
          onOpenOrder={(orderId) => navigation.navigate("OrderDetail", { orderId })}
          text={text.trim()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
