export { ChatProvider } from "./ChatProvider";
export { useComposerText } from "./composer/useComposerText";
export { useStoreMessage } from "./history/useStoreMessage";
export { useSendMessage, useUnsentMessageCount } from "./outbox/hooks";
export { useReplyLock } from "./useReplyLock";
