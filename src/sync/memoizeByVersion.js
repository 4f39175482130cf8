/**
 * Wraps `derive(recordsById)`, so that all callers share one result for each version of a
 * collection. The store replaces `recordsById` on every change.
 */
export function memoizeByVersion(derive) {
  const resultsByVersion = new WeakMap();
  return (recordsById) => {
    if (!resultsByVersion.has(recordsById)) {
      resultsByVersion.set(recordsById, derive(recordsById));
    }
    return resultsByVersion.get(recordsById);
  };
}
