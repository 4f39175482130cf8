const EXPORT_FORMAT_VERSION = 1;
const INDENT_WIDTH = 2;

// A numeric field named `...At` is epoch milliseconds in the app.
function formatInstants(key, value) {
  return key.endsWith('At') && typeof value === 'number' ? new Date(value).toISOString() : value;
}

/** `pendingEntries` and `drafts` exist only on the phone; `collections` come from the server. */
export function serializeDataExport({ account, collections, pendingEntries, drafts, exportedAt }) {
  const dataExport = {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt,
    account: { userId: account.userId, email: account.email },
    collections,
    unsyncedChanges: pendingEntries.map(({ collection, record }) => ({ collection, record })),
    drafts: Object.fromEntries(drafts),
  };
  return JSON.stringify(dataExport, formatInstants, INDENT_WIDTH);
}
