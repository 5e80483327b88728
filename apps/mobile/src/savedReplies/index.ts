export { NoSavedReplies } from "./NoSavedReplies";
export { useSavedReplies } from "./queries";
export { SavedReplyEditor } from "./SavedReplyEditor";
export { SavedReplyRow } from "./SavedReplyRow";
export { SavedReplySheet } from "./SavedReplySheet";
