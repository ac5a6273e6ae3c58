import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTheme } from '../context/ThemeContext';
import { useAppSelector } from '../hooks/redux';
import {
  selectSessionStatus,
  selectUser,
} from '../redux/features/session/sessionSelectors';
import { dismissSplash } from '../services/device/splash';
import { SystemBars } from '../services/device/SystemBars';
import { GuestNavigator } from './GuestNavigator';
import { linkingFor } from './linking';
import { MemberNavigator } from './MemberNavigator';

/** The tab's title is the unread count's. */
const TITLE = { enabled: false };

export function RootNavigator(): ReactElement | null {
  const { dark, colors } = useTheme();
  const status = useAppSelector(selectSessionStatus);
  const named = useAppSelector(state =>
    Boolean(selectUser(state)?.displayName),
  );
  const member = status === 'signedIn' && named;
  const [wasGuest, setWasGuest] = useState(false);
  if (status !== 'starting' && !member && !wasGuest) setWasGuest(true);

  // A guest's screens leave the address alone, so that an invitation outlasts signing in.
  const linking = useMemo(
    () => (member ? linkingFor(wasGuest) : undefined),
    [member, wasGuest],
  );
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [dark, colors],
  );
  if (status === 'starting') return null;
  const content = dark ? 'light' : 'dark';
  return (
    <NavigationContainer
      key={String(member)}
      theme={theme}
      linking={linking}
      documentTitle={TITLE}
      onReady={dismissSplash}
    >
      <SystemBars content={content} navigationContent={content} />
      {member ? (
        <MemberNavigator />
      ) : (
        <GuestNavigator signedIn={status === 'signedIn'} />
      )}
    </NavigationContainer>
  );
}
