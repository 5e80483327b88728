export const navigation = {
  errors: {},
};
