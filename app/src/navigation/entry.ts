import { type ComponentType, createElement, lazy, useState } from 'react';
import type { StackRoutes, TabName } from '../types/routes';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- each screen has its own route
type Screen = ComponentType<any>;

export interface Entry {
  component: Screen & { preload?(): Promise<unknown> };
  /** Its address under /app/. A parameter that is not in it goes in the query. */
  path: string;
  parse?: Record<string, (text: string) => unknown>;
}

/** An area's screens and its tab, by route name. */
export type Entries = Partial<Record<keyof StackRoutes | TabName, Entry>>;

/** A screen whose code is loaded when it is first shown, unless it was preloaded. */
export function later<Name extends string>(
  name: Name,
  load: () => Promise<Record<NoInfer<Name>, Screen>>,
): Entry['component'] {
  let loaded: Screen | undefined;
  const preload = async (): Promise<Screen> => (loaded = (await load())[name]);
  const Lazy = lazy(async () => ({ default: await preload() }));
  function Later(props: object) {
    // A lazy component suspends once even when its code is there.
    const [screen] = useState(() => loaded ?? Lazy);
    return createElement(screen, props);
  }
  return Object.assign(Later, { preload });
}
