import type { savedReplies as english } from "../en/savedReplies";

export const savedReplies: typeof english = {
  errors: {},
};
