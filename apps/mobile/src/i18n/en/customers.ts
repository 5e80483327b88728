export const customers = {
  search: "Search name or phone",
  emptyTitle: "No customers found",
  emptyMessage: "Customers appear here once they have messaged your shop.",
  editDetails: "Edit details",
  name: "Name",
  nameRequired: "Enter the customer's name.",
  orders: "Orders",
  noOrdersTitle: "No orders yet",
  noOrdersMessage: "Orders that you create from this chat appear here.",
};
