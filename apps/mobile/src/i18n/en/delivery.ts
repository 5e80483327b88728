export const delivery = {
  title: "Delivery zones",
  addZone: "Add zone",
  editZone: "Edit zone",
  deleteZone: "Delete zone",
  deleteTitle: "Delete {{name}}?",
  deleteMessage: "Past orders keep their delivery fee.",
  emptyTitle: "No delivery zones yet",
  explanation:
    "Pick a zone in an order to fill in its fee. Drafts also use your zones to answer delivery questions.",
  name: "Zone name",
  namePlaceholder: "Phnom Penh",
  nameRequired: "Enter a name for this zone.",
  nameTaken: "You already have a zone with this name.",
  fee: "Fee",
  free: "Free",
  usualTime: "Usual time (optional)",
  usualTimePlaceholder: "1-2 days",
  operations: { save: "Delivery zone: {{name}}", delete: "Delete delivery zone: {{name}}" },
  errors: {
    too_many_delivery_zones: "You can have up to 50 delivery zones. Delete one first.",
  },
};
