import LogOut from "lucide-react-native/icons/log-out";
import { useTranslation } from "react-i18next";

import { ListRow } from "../design";
import { useConfirm, useSession } from "../state";

interface SignOutRowProps {
  /** Queued edits and unsent messages, which signing out erases. */
  unsyncedCount: number;
}

export function SignOutRow({ unsyncedCount }: SignOutRowProps) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const { signOut } = useSession();

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      confirmLabel: t("account.signOut"),
      message:
        unsyncedCount > 0
          ? t("account.unsyncedWarning", { count: unsyncedCount })
          : t("account.signOutMessage"),
      title: t("account.signOutTitle"),
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return <ListRow icon={LogOut} onPress={confirmSignOut} title={t("account.signOut")} />;
}
