import type { inbox as english } from "../en/inbox";

export const inbox: typeof english = {
  emptyFilters: { needs_reply: "អ្នកបានឆ្លើយតបគ្រប់គ្នាហើយ", unread: "អ្នកបានអានសារទាំងអស់ហើយ" },
  emptyMessage: "ពេលអតិថិជនផ្ញើសារមក ការសន្ទនានឹងបង្ហាញនៅទីនេះ។",
  emptyTitle: "មិនទាន់មានការសន្ទនាទេ",
  filters: {
    all: "ទាំងអស់",
    messenger: "Messenger",
    needs_reply: "មិនទាន់ឆ្លើយតប",
    telegram: "Telegram",
    unread: "មិនទាន់អាន",
  },
  firstProductPrompt: "បន្ថែមទំនិញដំបូង ដើម្បីឱ្យសេចក្តីព្រាងអាចប្រាប់តម្លៃបាន។",
  linkChannel: "ភ្ជាប់បណ្តាញ",
  linkPrompts: {
    all: "ភ្ជាប់ផេក Facebook ឬបូត Telegram ដើម្បីទទួលសារពីអតិថិជននៅទីនេះ។",
    messenger: "ភ្ជាប់ផេក Facebook ដើម្បីទទួលសារនៅទីនេះ។",
    telegram: "ភ្ជាប់បូត Telegram ដើម្បីទទួលសារនៅទីនេះ។",
  },
  markRead: "សម្គាល់ថាបានអាន",
  markUnread: "សម្គាល់ថាមិនទាន់អាន",
  moreActions: "សកម្មភាពផ្សេងទៀត",
  ownSnippet: "អ្នក៖ {{text}}",
  sendFailed: "ផ្ញើបរាជ័យ",
  unreadCount: "មិនទាន់អាន {{unreadCount}}",
  windowClosed: "ហួសពេលឆ្លើយតប",
  windowClosing: "ឆ្លើយតបក្នុង {{duration}}",
};
