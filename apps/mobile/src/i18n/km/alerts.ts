import type { alerts as english } from "../en/alerts";

export const alerts: typeof english = {
  batching: "សារដែលមកជាប់ៗគ្នា នឹងជូនដំណឹងតែមួយដង។",
  botBlocked: "Telegram បានបដិសេធដំណឹងចុងក្រោយ។ សូមដោះប្លុកបូតរបស់អ្នក រួចភ្ជាប់ម្តងទៀត។",
  botError: "បូតនេះលែងភ្ជាប់ហើយ។ សូមភ្ជាប់វាឡើងវិញ ឬផ្តាច់គណនីដើម្បីប្រើបូតផ្សេង។",
  botStepHint: "ដំណឹងផ្ញើមកពីបូតរបស់អ្នក ទោះអ្នកលក់តែលើ Messenger ក៏ដោយ។ ឥតគិតថ្លៃ ហើយចំណាយពេលតែ 2 នាទី។",
  headline: "កុំឱ្យខកខានសារអតិថិជន",
  introduction: "ពេលបិទ Mouy ហើយមានអតិថិជនផ្ញើសារ អ្នកនឹងទទួលសារ Telegram ដែលចុចបើកការសន្ទនាបានភ្លាម។",
  linkBot: "បង្កើតបូត",
  on: "បើក",
  openChannels: "បើកបណ្តាញ",
  pair: "ភ្ជាប់ក្នុង Telegram",
  pairStep: "ភ្ជាប់គណនី Telegram ផ្ទាល់ខ្លួន",
  pairStepHint: "Telegram នឹងបើកបូតរបស់អ្នក។ ចុច Start រួចត្រឡប់មកវិញ។",
  sender: "ដំណឹងពី @{{username}}",
  stopped: "បានឈប់",
  unpair: "ផ្តាច់គណនី",
  unpairMessage: "អ្នកនឹងមិនដឹងពីសារថ្មីទេ ពេលបិទ Mouy។",
  unpairTitle: "ឈប់ជូនដំណឹងទៅ {{name}}?",
  waiting: "សូមចុច Start ក្នុង Telegram ក្នុងរយៈពេល 10 នាទី។",
  errors: {
    telegram_bot_required: "សូមភ្ជាប់បូត Telegram ជាមុនសិន។",
  },
};
