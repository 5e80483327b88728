import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { Column, EmptyState, Separator, spacing, Text } from "../design";
import { QueryFallback } from "../state";
import { useLinkPage, useManagedPages } from "./pageQueries";
import { PageRow } from "./PageRow";

interface PagePickerProps {
  linkToken: string;
  onLinked: () => void;
}

export function PagePicker({ linkToken, onLinked }: PagePickerProps) {
  const { t } = useTranslation();
  const pages = useManagedPages(linkToken);
  const linkPage = useLinkPage(linkToken);

  if (pages.data === undefined) {
    return <QueryFallback query={pages} />;
  }
  if (pages.data.length === 0) {
    return (
      <EmptyState
        icon={Flag}
        message={t("channels.messenger.noPagesHint")}
        title={t("channels.messenger.noPages")}
      />
    );
  }
  return (
    <FlatList
      data={pages.data}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <Column style={styles.header}>
          <Text role="heading" variant="title">
            {t("channels.messenger.choosePage")}
          </Text>
          <Text color="textMuted" variant="caption">
            {t("channels.messenger.missingPageHint")}
          </Text>
        </Column>
      }
      renderItem={({ item: page }) => (
        <PageRow
          isDisabled={linkPage.isPending}
          isLinking={linkPage.isPending && linkPage.variables === page.id}
          onLink={() => linkPage.mutate(page.id, { onSuccess: () => onLinked() })}
          page={page}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg },
});
