export const channels = {
  errors: {},
};
