import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { Platform } from 'react-native';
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

/** The screen at an address, above the tab that it belongs to. */
const stateAt: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const top = state?.routes[1];
  const tab = top && screens[top.name as keyof Entries]?.tab;
  return tab ? { ...state, routes: [tabsAt(tab), top] } : state;
};

/** Screens by address. Right after a sign-in the app opens on Chats, unless an invitation led here. */
export function linkingFor(justSignedIn: boolean): LinkingOptions<StackRoutes> {
  // Only a browser still holds the address of whoever was here before.
  let arriving = justSignedIn && Platform.OS === 'web';
  return {
    prefixes: ['kith://'],
    getInitialURL: incomingLinks.first,
    subscribe: incomingLinks.follow,
    config: {
      path: 'app',
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(stacked) },
    } as LinkingOptions<StackRoutes>['config'],
    // Without its slash the list would lie outside the service worker's scope.
    getPathFromState: (state, config) =>
      getPathFromState(state, config).replace(/^\/app$/, '/app/'),
    getStateFromPath(path, config) {
      const stale = arriving && !path.includes('/join/');
      arriving = false;
      // React Navigation finds nothing at the bare /app/, and Back throws on nothing.
      return (!stale && stateAt(path, config)) || { routes: [tabsAt('Chats')] };
    },
  };
}
