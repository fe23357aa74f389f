import { useDeferredValue } from 'react';

/** Renders `children` after the first frame, for the part of a page below the first viewport. */
export function DeferredContent({ children }) {
  return useDeferredValue(true, false) && children;
}
