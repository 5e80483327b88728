import type { savedReplies as english } from "../en/savedReplies";

export const savedReplies: typeof english = {
  add: "បន្ថែមចម្លើយស្រាប់",
  caption: "អក្សរភ្ជាប់ជាមួយរូប (មិនចាំបាច់)",
  changePhoto: "ប្តូររូបភាព",
  deleteTitle: "លុប «{{title}}»?",
  editTitle: "កែប្រែចម្លើយស្រាប់",
  emptyMessage:
    "រក្សាទុកចម្លើយដែលអ្នកឆ្លើយញឹកញាប់ ជាអក្សរ រូបភាព ឬសំឡេងរបស់អ្នក រួចផ្ញើដោយចុចតែពីរដង។",
  emptyTitle: "មិនទាន់មានចម្លើយស្រាប់ទេ",
  kind: "ប្រភេទ",
  kinds: { image: "រូបភាព", text: "អក្សរ", voice: "សំឡេង" },
  message: "សារ",
  name: "ឈ្មោះ",
  nameHint: "មានតែអ្នកទេដែលឃើញឈ្មោះនេះ។",
  namePlaceholder: "ថ្លៃដឹកជញ្ជូន",
  newTitle: "ចម្លើយស្រាប់ថ្មី",
  noMatch: "រកមិនឃើញចម្លើយស្រាប់ទេ",
  photoRequired: "សូមបន្ថែមរូបភាព។",
  recordAgain: "ថតម្តងទៀត",
  recordingTooShort: "សំឡេងដែលបានថតខ្លីពេក។",
  startRecording: "ចាប់ផ្តើមថតសំឡេង",
  stopRecording: "ឈប់ថត",
  textRequired: "សូមវាយសារ។",
  title: "ចម្លើយស្រាប់",
  titleRequired: "សូមដាក់ឈ្មោះឱ្យចម្លើយនេះ។",
  tooLong: "សូមប្រើយ៉ាងច្រើន {{limit}} តួអក្សរ។",
  voiceRequired: "សូមថតសំឡេង។",
  voiceSummary: "សារសំឡេង {{duration}}",
  errors: {
    saved_reply_limit_reached: "អ្នកមានចម្លើយស្រាប់ 100 ហើយ។ សូមលុបមួយ ដើម្បីបន្ថែមថ្មី។",
  },
};
