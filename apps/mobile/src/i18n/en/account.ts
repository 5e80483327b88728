export const account = {
  currencies: { KHR: "Riel (៛)", USD: "US dollar ($)" },
  currency: "Currency",
  deleteConfirm: "Delete everything",
  deleteData: "Delete data",
  deleted: "Your data has been deleted",
  deleteHint: "Erase this shop and your account",
  deletePrompt: "To confirm, type your shop's name:\n{{name}}",
  deleteWarning:
    "This unlinks your channels and erases all conversations, customers, products and orders. It can't be undone.",
  language: "Language",
  shopName: "Shop name",
  shopNameRequired: "Enter your shop's name",
  signOut: "Sign out",
  signOutMessage:
    "Your shop's data is removed from this phone. It comes back when you sign in again.",
  signOutTitle: "Sign out?",
  title: "Account",
  unsyncedWarning_one:
    "{{count}} change or message has not reached the server. If you sign out now, it is lost.",
  unsyncedWarning_other:
    "{{count}} changes or messages have not reached the server. If you sign out now, they are lost.",
  errors: {
    shop_exists: "This account already has a shop.",
    shop_name_mismatch: "That isn't your shop's name.",
    shop_not_found: "This account has no shop yet.",
  },
};
