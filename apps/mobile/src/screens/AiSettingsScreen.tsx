import { AiSettingsForm, useAiSettings } from "../drafts";
import type { ScreenProps } from "../navigation";
import { QueryFallbackScreen } from "../state";

export function AiSettingsScreen({ navigation }: ScreenProps<"AiSettings">) {
  const query = useAiSettings();
  if (query.data) {
    return <AiSettingsForm onSaved={() => navigation.goBack()} settings={query.data} />;
  }
  return <QueryFallbackScreen query={query} />;
}
