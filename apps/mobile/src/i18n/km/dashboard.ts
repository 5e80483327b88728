import type { dashboard as english } from "../en/dashboard";

export const dashboard: typeof english = {
  activity: "ការឆាត",
  comparison: "ថ្ងៃនេះ ធៀបនឹងថ្ងៃមុនៗ",
  conversations: "ការសន្ទនា",
  messagesReceived: "សារដែលបានទទួល",
  nextDay: "ថ្ងៃបន្ទាប់",
  noSales: "ការលក់នឹងបង្ហាញនៅទីនេះ ពេលអ្នកកត់ថាការបញ្ជាទិញបានបង់ប្រាក់។",
  orderCount_one: "ការបញ្ជាទិញ {{count}}",
  orderCount_other: "ការបញ្ជាទិញ {{count}}",
  orders: "ការបញ្ជាទិញដែលបានបង្កើត",
  paidSales: "ការលក់ដែលបានបង់ប្រាក់",
  period: "រយៈពេល",
  periods: { "30d": "30 ថ្ងៃ", "7d": "7 ថ្ងៃ", today: "ថ្ងៃនេះ" },
  previousDay: "ថ្ងៃមុន",
  quantitySold: "លក់បាន {{qty}}",
  topProducts: "ទំនិញលក់ដាច់",
  updatedAt: "ទិន្នន័យគិតត្រឹម {{time}}",
};
