import type { Tabs } from '../platform';

/** A phone runs one copy of the app. */
export const tabs: Tabs = {
  lock: (_name, work) => work(),
  post() {},
  listen: () => () => {},
};
