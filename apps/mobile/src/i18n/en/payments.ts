export const payments = {
  errors: {},
};
