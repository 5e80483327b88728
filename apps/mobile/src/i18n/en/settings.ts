export const settings = {
  accountHint: "Account and language",
  hints: {
    AiSettings: "Tone, language and instructions",
    Alerts: "New messages while Mouy is closed",
    Channels: "Facebook Pages and Telegram bots",
    DeliveryZones: "Fees and usual times",
    Payments: "KHQR and exchange rate",
    SavedReplies: "Answers you send every day",
    Sync: "Changes waiting to be sent",
  },
  titles: {
    AiSettings: "AI Settings",
    Alerts: "Alerts",
  },
};
