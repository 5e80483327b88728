export const search = {
  customer: "Customer",
  label: "Name, phone, order or message",
  noResults: "Nothing found",
  noResultsHint: "Check the spelling, or try part of a name or phone number.",
  offline: "Connect to the internet to search.",
  promptMessage: "Type a name, a phone number, an order number or words from a message.",
  promptTitle: "Find a customer",
};
