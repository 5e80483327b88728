import PackageX from "lucide-react-native/icons/package-x";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Screen } from "../design";
import type { ScreenProps } from "../navigation";
import { ProductEditor, useCatalogue, useEditorSnapshot } from "../products";
import { QueryFallback } from "../state";

export function ProductEditorScreen({ navigation, route }: ScreenProps<"ProductEditor">) {
  const { t } = useTranslation();
  const { isLoaded, query } = useCatalogue();
  const snapshot = useEditorSnapshot(route.params);

  if (snapshot) {
    return (
      <ProductEditor
        onClose={navigation.goBack}
        onDuplicate={() =>
          navigation.replace("ProductEditor", { duplicateFromId: snapshot.productId })
        }
        snapshot={snapshot}
      />
    );
  }
  return (
    <Screen>
      {isLoaded ? (
        <EmptyState
          icon={PackageX}
          message={t("products.editor.missingMessage")}
          title={t("products.editor.missingTitle")}
        >
          <Button
            label={t("common.back")}
            onPress={() => navigation.goBack()}
            variant="secondary"
          />
        </EmptyState>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
