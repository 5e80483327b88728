export const delivery = {
  errors: {},
};
