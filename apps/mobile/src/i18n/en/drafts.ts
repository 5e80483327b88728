export const drafts = {
  errors: {},
};
