export const savedReplies = {
  errors: {},
};
