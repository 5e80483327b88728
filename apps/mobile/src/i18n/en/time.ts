export const time = {
  errors: {},
};
