import { useDeferredValue } from 'react';

/** Mounts `children` after the screen's first frame. It is for what that frame does not show. */
export function DeferredContent({ children }) {
  return useDeferredValue(true, false) && children;
}
