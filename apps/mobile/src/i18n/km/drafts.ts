import type { drafts as english } from "../en/drafts";

export const drafts: typeof english = {
  changeProduct: "ប្តូរទំនិញ",
  editing: "កែប្រែចម្លើយ",
  failed: "ជំនួយការប្រើមិនបានទេ សូមវាយចម្លើយ",
  generating: "កំពុងសរសេរចម្លើយ…",
  needsProduct: "ជំនួយការមិនអាចមើលរូប ឬស្តាប់សំឡេងបានទេ។",
  outdated: "អតិថិជនបានផ្ញើសារថ្មី ក្រោយសេចក្តីព្រាងនេះ។",
  pickerTitle: "តើសួរពីទំនិញមួយណា?",
  pickProduct: "ជ្រើសទំនិញ",
  regenerate: "សរសេរម្តងទៀត",
  reject: "បដិសេធ",
  request: "ព្រាងចម្លើយ",
  text: "អត្ថបទចម្លើយ",
  title: "សេចក្តីព្រាង",
  unverifiedAmounts: "សូមពិនិត្យ {{amounts}} មុនផ្ញើ។ តម្លៃនេះមិនមានក្នុងហាងរបស់អ្នកទេ។",
  settings: {
    automatic: "ព្រាងចម្លើយស្វ័យប្រវត្តិ",
    automaticHint:
      "ពេលបើកការសន្ទនា មានសេចក្តីព្រាងរង់ចាំស្រាប់។ វាប្រើ AI សម្រាប់គ្រប់សំណួរ រហូតដល់ {{max}} ដងក្នុងមួយថ្ងៃ។",
    instructions: "ការណែនាំបន្ថែម",
    instructionsPlaceholder: "ឧទាហរណ៍៖ ហៅអតិថិជនថា «បង»។ អាចដូរបានក្នុង 3 ថ្ងៃ។",
    privacy:
      "ដើម្បីព្រាងចម្លើយ Mouy ផ្ញើសារ 10 ចុងក្រោយ និងព័ត៌មានទំនិញទៅក្រុមហ៊ុន AI។ អតិថិជនមិនទទួលបានអ្វីទេ ទាល់តែអ្នកចុច «ផ្ញើ»។",
    replyLanguage: "ភាសាឆ្លើយតប",
    replyLanguageHint: "«ស្វ័យប្រវត្តិ» ឆ្លើយតាមភាសាអតិថិជន ទោះគេវាយខ្មែរជាអក្សរឡាតាំងក៏ដោយ។",
    replyLanguages: { auto: "ស្វ័យប្រវត្តិ", en: "អង់គ្លេស", km: "ខ្មែរ" },
    tone: "របៀបនិយាយ",
    tones: { brief: "ខ្លីៗ", formal: "ផ្លូវការ", friendly: "រាក់ទាក់" },
  },
  errors: {
    draft_already_sent: "សេចក្តីព្រាងនេះបានផ្ញើរួចហើយ។",
    draft_not_proposed: "សេចក្តីព្រាងនេះត្រូវបានជំនួស ឬបដិសេធ ដូច្នេះមិនបានផ្ញើទេ។",
  },
};
