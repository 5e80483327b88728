import type { navigation as english } from "../en/navigation";

export const navigation: typeof english = {
  crashMessage: "ការបញ្ជាទិញ ទំនិញ និងការកែប្រែដែលមិនទាន់បានបញ្ជូន មិនបាត់ទេ។",
  crashTitle: "Mouy ជួបបញ្ហា",
  dashboard: "ផ្ទាំងគ្រប់គ្រង",
  inbox: "ប្រអប់សារ",
  inboxWithUnread: "ប្រអប់សារ មិនទាន់អាន {{badge}}",
  orders: "ការបញ្ជាទិញ",
  products: "ទំនិញ",
  reloadData: "ទាញយកទិន្នន័យឡើងវិញ",
  restart: "ចាប់ផ្តើមឡើងវិញ",
  settings: "ការកំណត់",
};
