import { type ComponentType, createElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Spinner } from '../components/ui/Spinner';
import type { StackRoutes, TabName } from '../types/routes';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- each screen has its own route
type Screen = ComponentType<any>;

export interface Entry {
  component: Screen & { preload?(): Promise<unknown> };
  /** Its address under /app/. A parameter that is not in it goes in the query. */
  path: string;
  /** The tab that Back leads to when its address opened it, if not Chats. */
  tab?: TabName;
  parse?: Record<string, (text: string) => unknown>;
}

/** An area's screens and its tab, by route name. */
export type Entries = Partial<Record<keyof StackRoutes | TabName, Entry>>;

/** A screen whose code is loaded when it is first shown, unless it was preloaded. */
export function lazyScreen<Name extends string>(
  name: Name,
  load: () => Promise<Record<NoInfer<Name>, Screen>>,
): Entry['component'] {
  let loaded: Screen | undefined;
  const preload = async (): Promise<Screen> => (loaded = (await load())[name]);
  // Not React's lazy: once Suspense shows a spinner, it keeps it for 300 ms.
  function LazyScreen(props: object) {
    const [screen, setScreen] = useState(() => loaded);
    useEffect(() => {
      if (screen) return;
      preload().then(
        ready => setScreen(() => ready),
        // Thrown while rendering, it reaches the screen's error boundary.
        error =>
          setScreen(() => {
            throw error;
          }),
      );
    }, [screen]);
    if (screen) return createElement(screen, props);
    return <Spinner style={StyleSheet.absoluteFill} />;
  }
  return Object.assign(LazyScreen, { preload });
}
