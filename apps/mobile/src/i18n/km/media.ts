import type { media as english } from "../en/media";

export const media: typeof english = {
  addPhoto: "បន្ថែមរូបភាព",
  chooseFromLibrary: "ជ្រើសរូបភាពក្នុងទូរសព្ទ",
  pause: "ផ្អាក",
  permissionDenied: {
    camera: "សិទ្ធិប្រើកាមេរ៉ាត្រូវបានបិទ។",
    microphone: "សិទ្ធិប្រើមីក្រូហ្វូនត្រូវបានបិទ។",
  },
  photo: "រូបភាព",
  photoFailed: "មិនអាចបើករូបភាពនេះបានទេ។ សូមសាករូបផ្សេង។",
  photoLoadFailed: "មិនអាចផ្ទុករូបភាពទំហំពេញបានទេ។",
  play: "ចាក់ស្តាប់",
  playbackFailed: "មិនអាចចាក់សារសំឡេងនេះបានទេ។ សូមពិនិត្យអ៊ីនធឺណិត។",
  playbackProgress: "ដំណើរការចាក់សំឡេង",
  preparingPhotos: "កំពុងរៀបចំរូបភាព…",
  recordingFailed: "មិនអាចថតសំឡេងបានទេ។ ប្រហែលជាកម្មវិធីផ្សេងកំពុងប្រើមីក្រូហ្វូន។",
  recordingInterrupted: "ការថតសំឡេងត្រូវបានកាត់ផ្តាច់។ សូមថតម្តងទៀត។",
  takePhoto: "ថតរូប",
  errors: {
    image_too_large: "រូបភាពនេះធំពេក។ សូមជ្រើសរូបតូចជាងនេះ។",
    unsupported_media: "មិនអាចប្រើឯកសារប្រភេទនេះបានទេ។",
    voice_too_long: "សារសំឡេងអាចមានរយៈពេលយ៉ាងយូរ 2 នាទី។",
  },
};
