import {
  type PropsWithChildren,
  type ReactNode,
  useDeferredValue,
} from 'react';

/** Mounts what is inside just after its surroundings are drawn, so that they do not wait for it. */
export function Afterwards({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
