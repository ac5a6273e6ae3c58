import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useGuestLink } from '../hooks/invitations/useGuestLink';
import type { AuthRoutes } from '../types/auth';
import { lazyScreen } from './entry';
import { screenLayout } from './screenLayout';

const Stack = createNativeStackNavigator<AuthRoutes>();

const guestScreens = {
  Invited: lazyScreen(
    'InvitedScreen',
    () => import('../screens/auth/InvitedScreen'),
  ),
  SignIn: lazyScreen(
    'SignInScreen',
    () => import('../screens/auth/SignInScreen'),
  ),
  EnterCode: lazyScreen(
    'EnterCodeScreen',
    () => import('../screens/auth/EnterCodeScreen'),
  ),
  ShowLinkCode: lazyScreen(
    'ShowLinkCodeScreen',
    () => import('../screens/auth/ShowLinkCodeScreen'),
  ),
  ProfileSetup: lazyScreen(
    'ProfileSetupScreen',
    () => import('../screens/auth/ProfileSetupScreen'),
  ),
};

/** A link's landing, sign-in, or for a user who has no name yet, profile setup. */
export function GuestNavigator({
  signedIn,
}: {
  signedIn: boolean;
}): ReactElement {
  const link = useGuestLink();
  const names: (keyof AuthRoutes)[] = signedIn
    ? ['ProfileSetup']
    : [
        ...(link ? (['Invited'] as const) : []),
        'SignIn',
        'EnterCode',
        'ShowLinkCode',
      ];
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
    >
      {names.map(name => (
        <Stack.Screen
          navigationKey={signedIn ? undefined : link?.token}
          key={name}
          name={name}
          component={guestScreens[name]}
        />
      ))}
    </Stack.Navigator>
  );
}
