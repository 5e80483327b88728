import type { TFunction } from "i18next";

import { Stack } from "../Stack";

export type ChatParamList = {
  Conversation: { conversationId: string };
  SavedReplies: undefined;
};

export function renderChatRoutes(_t: TFunction) {
  return <Stack.Group>{null}</Stack.Group>;
}
