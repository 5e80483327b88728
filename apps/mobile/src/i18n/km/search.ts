import type { search as english } from "../en/search";

export const search: typeof english = {
  customer: "អតិថិជន",
  label: "ឈ្មោះ លេខទូរសព្ទ ឬសារ",
  noResults: "រកមិនឃើញទេ",
  noResultsHint: "សូមពិនិត្យអក្ខរាវិរុទ្ធ ឬសាកវាយតែមួយផ្នែកនៃឈ្មោះ ឬលេខទូរសព្ទ។",
  offline: "សូមភ្ជាប់អ៊ីនធឺណិតដើម្បីស្វែងរក។",
  promptMessage: "វាយឈ្មោះ លេខទូរសព្ទ លេខបញ្ជាទិញ ឬពាក្យក្នុងសារ។",
  promptTitle: "ស្វែងរកអតិថិជន",
};
