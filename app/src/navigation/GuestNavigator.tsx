import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { AuthRoutes } from '../types/auth';
import { later } from './entry';
import { screenLayout } from './screenLayout';

const Stack = createNativeStackNavigator<AuthRoutes>();

const guestScreens = {
  SignIn: later('SignInScreen', () => import('../screens/auth/SignInScreen')),
  EnterCode: later(
    'EnterCodeScreen',
    () => import('../screens/auth/EnterCodeScreen'),
  ),
  ProfileSetup: later(
    'ProfileSetupScreen',
    () => import('../screens/auth/ProfileSetupScreen'),
  ),
};

/** Sign-in, or for a user who has no name yet, profile setup. */
export function GuestNavigator({
  signedIn,
}: {
  signedIn: boolean;
}): ReactElement {
  const names: (keyof AuthRoutes)[] = signedIn
    ? ['ProfileSetup']
    : ['SignIn', 'EnterCode'];
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
    >
      {names.map(name => (
        <Stack.Screen key={name} name={name} component={guestScreens[name]} />
      ))}
    </Stack.Navigator>
  );
}
