import type { delivery as english } from "../en/delivery";

export const delivery: typeof english = {
  title: "តំបន់ដឹកជញ្ជូន",
  addZone: "បន្ថែមតំបន់",
  editZone: "កែតំបន់",
  deleteZone: "លុបតំបន់",
  deleteTitle: "លុប {{name}}?",
  deleteMessage: "ការបញ្ជាទិញមុនៗ នៅរក្សាថ្លៃដឹកដដែល។",
  emptyTitle: "មិនទាន់មានតំបន់ដឹកជញ្ជូនទេ",
  explanation:
    "ជ្រើសតំបន់ក្នុងការបញ្ជាទិញ ដើម្បីបំពេញថ្លៃដឹក។ សេចក្តីព្រាងក៏ប្រើតំបន់ទាំងនេះ ដើម្បីឆ្លើយសំណួរអំពីការដឹកដែរ។",
  name: "ឈ្មោះតំបន់",
  namePlaceholder: "ភ្នំពេញ",
  nameRequired: "សូមបញ្ចូលឈ្មោះតំបន់។",
  nameTaken: "អ្នកមានតំបន់ឈ្មោះនេះរួចហើយ។",
  fee: "ថ្លៃដឹក",
  free: "ឥតគិតថ្លៃ",
  usualTime: "រយៈពេលដឹក (មិនចាំបាច់)",
  usualTimePlaceholder: "1-2 ថ្ងៃ",
  operations: { save: "តំបន់ដឹកជញ្ជូន៖ {{name}}", delete: "លុបតំបន់ដឹកជញ្ជូន៖ {{name}}" },
  errors: {
    too_many_delivery_zones: "អាចមានតំបន់ដឹកជញ្ជូនត្រឹម 50។ សូមលុបមួយសិន។",
  },
};
