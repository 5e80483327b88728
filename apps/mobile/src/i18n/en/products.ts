export const products = {
  errors: {},
};
