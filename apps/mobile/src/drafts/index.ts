export { AiSettingsForm } from "./AiSettingsForm";
export { DraftButton } from "./DraftButton";
export { DraftCard } from "./DraftCard";
export { DraftsListener } from "./DraftsListener";
export { useAiSettings } from "./useAiSettings";
