import { AlertSetup, PairedAccount, useAlertSettings } from "../alerts";
import type { ScreenProps } from "../navigation";
import { QueryFallbackScreen } from "../state";

export function AlertsScreen({ navigation }: ScreenProps<"Alerts">) {
  const query = useAlertSettings();
  if (!query.data) {
    return <QueryFallbackScreen query={query} />;
  }
  const { accountName, botUsername, status } = query.data;
  if (accountName === null) {
    return (
      <AlertSetup botUsername={botUsername} onLinkBot={() => navigation.navigate("LinkTelegram")} />
    );
  }
  return (
    <PairedAccount
      accountName={accountName}
      botUsername={botUsername}
      onOpenChannels={() => navigation.navigate("Channels")}
      status={status}
    />
  );
}
