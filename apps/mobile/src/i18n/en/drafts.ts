export const drafts = {
  changeProduct: "Change product",
  editing: "Edit reply",
  failed: "Assistant unavailable, type a reply",
  generating: "Writing a reply…",
  needsProduct: "The assistant only reads text.",
  outdated: "A newer message has arrived.",
  pickerTitle: "Which product is it about?",
  pickProduct: "Pick product",
  regenerate: "Write again",
  reject: "Reject",
  request: "Draft",
  text: "Reply text",
  title: "Suggested reply",
  unverifiedAmounts: "Check {{amounts}} before you send. Not found in your prices.",
  settings: {
    automatic: "Prepare drafts automatically",
    automaticHint:
      "A draft is waiting when you open a chat. This uses the AI for every question, up to {{max}} a day.",
    instructions: "Extra instructions",
    instructionsPlaceholder: "For example: Call customers “bong”. Exchanges within 3 days.",
    privacy:
      "To write a draft, Mouy sends the chat's last 10 messages and your product details to the AI provider. Customers get nothing until you tap Send.",
    replyLanguage: "Reply language",
    replyLanguageHint: "Auto follows the customer, even when they type Khmer in Latin letters.",
    replyLanguages: { auto: "Auto", en: "English", km: "Khmer" },
    tone: "Tone",
    tones: { brief: "Brief", formal: "Formal", friendly: "Friendly" },
  },
  errors: {
    draft_already_sent: "This draft was already sent.",
    draft_not_proposed: "This draft was replaced or rejected, so it wasn't sent.",
  },
};
