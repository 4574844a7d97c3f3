import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Draws its children just after the rest of the screen, so that a long page opens as fast as a short one. */
export function BelowTheFold({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
