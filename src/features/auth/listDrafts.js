const DRAFT_PREFIX = 'draft/';

/** Returns `[name, value]` for each unsaved form and unsent message among the local values. */
export function listDrafts(store) {
  return Object.entries(store.state.getState().values).filter(
    ([name, value]) => name.startsWith(DRAFT_PREFIX) && Boolean(value),
  );
}
