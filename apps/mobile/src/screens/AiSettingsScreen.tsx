import { Screen } from "../design";
import { AiSettingsForm, useAiSettings } from "../drafts";
import type { ScreenProps } from "../navigation";
import { QueryFallback } from "../state";

export function AiSettingsScreen({ navigation }: ScreenProps<"AiSettings">) {
  const query = useAiSettings();
  if (query.data) {
    return <AiSettingsForm onSaved={() => navigation.goBack()} settings={query.data} />;
  }
  return (
    <Screen>
      <QueryFallback query={query} />
    </Screen>
  );
}
