import { type ComponentType, lazy } from 'react';
import type { StackRoutes, TabName } from '../types/routes';

export interface Entry {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- each screen has its own route
  component: ComponentType<any>;
  /** Its address under /app/. A parameter that is not in it goes in the query. */
  path: string;
  parse?: Record<string, (text: string) => unknown>;
}

/** An area's screens and its tab, by route name. */
export type Entries = Partial<Record<keyof StackRoutes | TabName, Entry>>;

/** A screen that the browser fetches when it is first shown. */
export const later = <Name extends string>(
  name: Name,
  load: () => Promise<Record<NoInfer<Name>, Entry['component']>>,
): Entry['component'] => lazy(async () => ({ default: (await load())[name] }));
