import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";

import { HeaderTitle, useTheme } from "../design";

export function useStackOptions(): NativeStackNavigationOptions {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return {
    headerBackButtonDisplayMode: "minimal",
    headerBackTitle: t("common.back"),
    headerShadowVisible: false,
    headerTintColor: colors.text,
    headerTitle: HeaderTitle,
  };
}
