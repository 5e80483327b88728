import type { ScreenProps } from "../navigation";
import { SavedReplyEditor, useSavedReplies } from "../savedReplies";

export function SavedReplyEditorScreen({ navigation, route }: ScreenProps<"SavedReplyEditor">) {
  const { data: replies } = useSavedReplies();
  const reply = replies?.find(({ id }) => id === route.params?.savedReplyId);
  return <SavedReplyEditor onDone={() => navigation.goBack()} reply={reply} />;
}
