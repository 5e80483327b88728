import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Screen } from "../design";

interface CrashScreenProps {
  /** Offered because cached data that causes a crash would cause it again after a restart. */
  onClearCache?: () => void;
  onRestart: () => void;
}

export function CrashScreen({ onClearCache, onRestart }: CrashScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        message={t("navigation.crashMessage")}
        title={t("navigation.crashTitle")}
      >
        <Button label={t("navigation.restart")} onPress={() => onRestart()} />
        {onClearCache && (
          <Button
            label={t("navigation.reloadData")}
            onPress={() => {
              onClearCache();
              onRestart();
            }}
            variant="secondary"
          />
        )}
      </EmptyState>
    </Screen>
  );
}
