import ExternalLink from "lucide-react-native/icons/external-link";
import { useTranslation } from "react-i18next";

import { Button, Panel, showToast } from "../design";
import { useServices } from "../native";
import { StepList } from "./StepList";

const BOTFATHER_URL = "https://t.me/BotFather";

interface BotFatherStepsProps {
  /** The bot to relink. Without it, the steps create a bot. */
  botUsername?: string | null;
}

export function BotFatherSteps({ botUsername }: BotFatherStepsProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const commandStep = botUsername
    ? t("channels.telegram.relinkStep", { username: botUsername })
    : t("channels.telegram.createStep");

  function openBotFather() {
    links
      .openUrl(BOTFATHER_URL)
      .catch(() => showToast(t("channels.telegram.openFailed"), "danger"));
  }

  return (
    <Panel title={t("channels.telegram.createTitle")}>
      <StepList
        steps={[t("channels.telegram.openStep"), commandStep, t("channels.telegram.pasteStep")]}
      />
      <Button
        icon={ExternalLink}
        label={t("channels.telegram.openBotFather")}
        onPress={openBotFather}
        variant="secondary"
      />
    </Panel>
  );
}
