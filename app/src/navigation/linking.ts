import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { incomingLinks } from '../services/device/incomingLinks';
import type { StackRoutes, TabName } from '../types/routes';
import type { Entries, Entry } from './entry';
import { screens, stacked, tabs } from './screens';

const pathsOf = (entries: [string, Entry][]): object =>
  Object.fromEntries(
    entries.map(([name, { path, parse }]) => [name, { path, parse }]),
  );

const tabsAt = (name: TabName) => ({
  name: 'Tabs',
  state: { routes: [{ name }] },
});

/** The screen at an address, above the tab that it belongs to. A fragment is its `token`. */
const stateAt: typeof getStateFromPath = (address, config) => {
  const [path = '', token] = incomingLinks.complete(address).split('#');
  const state = getStateFromPath(path, config);
  const [below, top] = state?.routes ?? [];
  if (!below || !top) return state;
  const tab = screens[top.name as keyof Entries]?.tab;
  const screen = token ? { ...top, params: { ...top.params, token } } : top;
  return { ...state, routes: [tab ? tabsAt(tab) : below, screen] };
};

/** Screens by address. Right after a sign-in the app opens on Chats, unless an invitation led here. */
export function linkingFor(justSignedIn: boolean): LinkingOptions<StackRoutes> {
  let stale = justSignedIn && incomingLinks.isLeftOver();
  return {
    prefixes: ['kith://'],
    getInitialURL: incomingLinks.first,
    subscribe: incomingLinks.follow,
    config: {
      path: 'app',
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(stacked) },
    } as LinkingOptions<StackRoutes>['config'],
    getPathFromState: (state, config) =>
      getPathFromState(state, config)
        // In the query, a token would reach logs.
        .replace(/[?&]token=[^&]*/, '')
        // Without its slash the list would lie outside the service worker's scope.
        .replace(/^\/app$/, '/app/'),
    getStateFromPath(path, config) {
      const state = !stale && stateAt(path, config);
      stale = false;
      // React Navigation finds nothing at the bare /app/, and Back throws on nothing.
      return state || { routes: [tabsAt('Chats')] };
    },
  };
}
