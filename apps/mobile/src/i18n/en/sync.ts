export const sync = {
  blocked: "Waiting for a failed change above",
  correct: "Correct",
  discardDependants_one:
    "{{count}} later change needs it and will be discarded too. To keep both, correct it instead.",
  discardDependants_other:
    "{{count}} later changes need it and will be discarded too. To keep them, correct it instead.",
  discardMessage: "It will be removed from this phone and never saved to your shop.",
  discardTitle: "Discard this change?",
  emptyMessage: "Products and orders that you change offline wait here until you reconnect.",
  emptyTitle: "Everything is synced",
  failed: "Sync failed",
  missingFile: "The photo is no longer on this phone.",
  notFound: "Something that this change needs has been deleted from your shop.",
  notSynced: "Not synced",
  offline: "Offline. These changes are saved on this phone and will sync when you reconnect.",
  offlineCount_one: "Offline, {{count}} change to sync",
  offlineCount_other: "Offline, {{count}} changes to sync",
  pendingCount_one: "{{count}} change waiting to sync",
  pendingCount_other: "{{count}} changes waiting to sync",
  rejectedCount_one: "{{count}} change couldn't sync",
  rejectedCount_other: "{{count}} changes couldn't sync",
  storageFailed: "Couldn't save on this phone. Free up some space and try again.",
  syncNow: "Sync now",
  title: "Sync",
  uploadFailed:
    "The connection is too weak to upload this photo. Try again on a better connection.",
  waitingSince: "Waiting · {{time}}",
};
