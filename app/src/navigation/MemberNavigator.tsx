import { NavigationContext } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ShareHost } from '../components/media/ShareHost';
import { ViewerHost } from '../components/media/ViewerHost';
import { Afterwards } from '../components/ui/Afterwards';
import { circleApi } from '../redux/features/circle/circleApi';
import type { StackRoutes } from '../types/routes';
import { Panes } from './Panes';
import { screenLayout } from './screenLayout';
import { stacked } from './screens';
import { SpareChats, UnlessSpare } from './SpareChats';
import { TabNavigator } from './TabNavigator';
import { usePreloading } from './usePreloading';
import { WhileSignedIn } from './WhileSignedIn';

const Stack = createNativeStackNavigator<StackRoutes>();

export function MemberNavigator(): ReactElement {
  // Every screen calls people by the names in the Circle.
  circleApi.endpoints.getCircle.useQuerySubscription();
  usePreloading();
  return (
    <Stack.Navigator
      // From iOS 26 a swipe anywhere would go back, and take those that quote or seek.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ route, children }) =>
        screenLayout({
          children: <UnlessSpare routeKey={route.key}>{children}</UnlessSpare>,
        })
      }
      layout={({ state, descriptors, navigation, children }) => (
        // What stands outside the screens steers this stack, whichever tab is in front.
        <NavigationContext value={navigation as never}>
          <Panes state={state}>
            <SpareChats
              open={descriptors}
              topKey={state.routes[state.index]!.key}
            >
              {children}
            </SpareChats>
          </Panes>
          <Afterwards>
            <WhileSignedIn />
            <ViewerHost />
            <ShareHost />
          </Afterwards>
        </NavigationContext>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {stacked.map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
