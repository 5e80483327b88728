import type { account as english } from "../en/account";

export const account: typeof english = {
  currencies: { KHR: "រៀល (៛)", USD: "ដុល្លារ ($)" },
  currency: "រូបិយប័ណ្ណ",
  deleteConfirm: "លុបទាំងអស់",
  deleteData: "លុបទិន្នន័យ",
  deleted: "ទិន្នន័យរបស់អ្នកត្រូវបានលុបហើយ",
  deleteHint: "លុបហាងនេះ និងគណនីរបស់អ្នក",
  deletePrompt: "ដើម្បីបញ្ជាក់ សូមវាយឈ្មោះហាងរបស់អ្នក៖\n{{name}}",
  deleteWarning:
    "បណ្តាញទាំងអស់នឹងត្រូវផ្តាច់ ហើយការសន្ទនា អតិថិជន ទំនិញ និងការបញ្ជាទិញទាំងអស់នឹងត្រូវលុប។ លុបហើយមិនអាចយកមកវិញបានទេ។",
  language: "ភាសា",
  shopName: "ឈ្មោះហាង",
  shopNameRequired: "សូមបញ្ចូលឈ្មោះហាង",
  signOut: "ចាកចេញ",
  signOutMessage: "ទិន្នន័យហាងនឹងត្រូវដកចេញពីទូរសព្ទនេះ ហើយនឹងមានវិញនៅពេលអ្នកចូលម្តងទៀត។",
  signOutTitle: "ចាកចេញពីគណនី?",
  title: "គណនី",
  unsyncedWarning_one: "មានការកែប្រែ ឬសារ {{count}} មិនទាន់បានបញ្ជូន។ បើចាកចេញឥឡូវនេះ វានឹងបាត់។",
  unsyncedWarning_other: "មានការកែប្រែ ឬសារ {{count}} មិនទាន់បានបញ្ជូន។ បើចាកចេញឥឡូវនេះ វានឹងបាត់។",
  errors: {
    shop_exists: "គណនីនេះមានហាងរួចហើយ។",
    shop_name_mismatch: "នេះមិនមែនជាឈ្មោះហាងរបស់អ្នកទេ។",
    shop_not_found: "គណនីនេះមិនទាន់មានហាងទេ។",
  },
};
