import type { TFunction } from "i18next";

import type { ViewerPhoto } from "../../media";
import { ConversationScreen } from "../../screens/ConversationScreen";
import { PhotoViewerScreen } from "../../screens/PhotoViewerScreen";
import { SavedRepliesScreen } from "../../screens/SavedRepliesScreen";
import { SavedReplyEditorScreen } from "../../screens/SavedReplyEditorScreen";
import { Stack } from "../Stack";

export type ChatParamList = {
  Conversation: { conversationId: string; messageId?: string };
  PhotoViewer: ViewerPhoto;
  SavedReplies: undefined;
  SavedReplyEditor: { savedReplyId: string } | undefined;
};

export function renderChatRoutes(t: TFunction) {
  return (
    <Stack.Group>
      <Stack.Screen
        component={ConversationScreen}
        getId={({ params }) => params.conversationId}
        name="Conversation"
        options={{ title: "" }}
      />
      <Stack.Screen
        component={PhotoViewerScreen}
        name="PhotoViewer"
        options={{ animation: "fade", gestureEnabled: false, headerShown: false }}
      />
      <Stack.Screen
        component={SavedRepliesScreen}
        name="SavedReplies"
        options={{ title: t("savedReplies.title") }}
      />
      <Stack.Screen
        component={SavedReplyEditorScreen}
        name="SavedReplyEditor"
        options={({ route }) => ({
          title: route.params ? t("savedReplies.editTitle") : t("savedReplies.newTitle"),
        })}
      />
    </Stack.Group>
  );
}
