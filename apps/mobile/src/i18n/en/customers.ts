export const customers = {
  errors: {},
};
