import type { customers as english } from "../en/customers";

export const customers: typeof english = {
  search: "ស្វែងរកឈ្មោះ ឬលេខទូរសព្ទ",
  emptyTitle: "រកមិនឃើញអតិថិជនទេ",
  emptyMessage: "អតិថិជននឹងបង្ហាញនៅទីនេះ ក្រោយពេលគាត់ផ្ញើសារមកហាងរបស់អ្នក។",
  editDetails: "កែប្រែព័ត៌មាន",
  name: "ឈ្មោះ",
  nameRequired: "សូមបញ្ចូលឈ្មោះអតិថិជន។",
  orders: "ការបញ្ជាទិញ",
  noOrdersTitle: "មិនទាន់មានការបញ្ជាទិញទេ",
  noOrdersMessage: "ការបញ្ជាទិញដែលអ្នកបង្កើតពីការសន្ទនានេះ នឹងបង្ហាញនៅទីនេះ។",
};
