export const home = {
  tabs: {
    Coach: 'Coach',
    Plans: 'Plans',
    Progress: 'Progress',
    Tournaments: 'Tournaments',
    Mindset: 'Mindset',
  },
  openSettings: 'Profile and settings',
  start: 'Start',
  dismiss: 'Dismiss',
  useAnotherAccount: 'Use another account',
  restoring: 'Fetching your training history…',
  restoredCount: 'Fetching your training history: {{count}} so far…',
  restoreFailed: 'Baulkline needs a connection once, to bring your training to this phone.',
  storageFull:
    'Your phone’s storage is full, so new changes can’t be saved. Free up some space. Everything already saved is safe.',
  unreadableItems:
    'Some data on this phone is damaged. Anything that had synced is being fetched again, and your other changes are safe.',
  failingWrites_one:
    '{{count}} change is waiting to sync. It’s safe on this phone, and we’ll keep trying.',
  failingWrites_other:
    '{{count}} changes are waiting to sync. They’re safe on this phone, and we’ll keep trying.',
};
