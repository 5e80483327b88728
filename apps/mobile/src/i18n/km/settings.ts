import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  accountHint: "គណនី និងភាសា",
  hints: {
    AiSettings: "របៀបនិយាយ ភាសា និងការណែនាំ",
    Alerts: "ដឹងពីសារថ្មី ពេលបិទ Mouy",
    Channels: "ផេក Facebook និងបូត Telegram",
    DeliveryZones: "ថ្លៃដឹកជញ្ជូន និងរយៈពេល",
    Payments: "KHQR និងអត្រាប្តូរប្រាក់",
    SavedReplies: "ចម្លើយដែលអ្នកផ្ញើរាល់ថ្ងៃ",
    Sync: "ការកែប្រែដែលរង់ចាំបញ្ជូន",
  },
  titles: {
    AiSettings: "ការកំណត់ AI",
    Alerts: "ការជូនដំណឹង",
  },
};
