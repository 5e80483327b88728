export const navigation = {
  crashMessage: "Your orders, products and unsynced changes are safe.",
  crashTitle: "Mouy ran into a problem",
  dashboard: "Dashboard",
  inbox: "Inbox",
  inboxWithUnread: "Inbox, {{badge}} unread",
  orders: "Orders",
  products: "Products",
  reloadData: "Download my data again",
  restart: "Restart",
  settings: "Settings",
};
