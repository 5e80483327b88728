export const search = {
  errors: {},
};
