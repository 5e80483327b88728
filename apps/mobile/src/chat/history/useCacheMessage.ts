import { useQueryClient } from "@tanstack/react-query";

import type { MessageResponse } from "../../protocol";
import { cacheMessage } from "./historyCache";

/** Returns a function that shows a message from a response without waiting for its event. */
export function useCacheMessage(): (message: MessageResponse) => void {
  const queryClient = useQueryClient();
  return (message) => cacheMessage(queryClient, message);
}
