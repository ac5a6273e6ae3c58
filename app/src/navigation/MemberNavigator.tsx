import {
  NavigationContext,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../context/ThemeContext';
import { ChatBeside } from '../hooks/useChatBeside';
import { useWide } from '../hooks/useWide';
import type { StackRoutes } from '../types/routes';
import { screenLayout } from './screenLayout';
import { screens, stacked } from './screens';
import { TabNavigator } from './TabNavigator';
import { WhileSignedIn } from './WhileSignedIn';

const Stack = createNativeStackNavigator<StackRoutes>();

/** On a wide window the chat list stays at the left of every screen. */
function Panes({
  state,
  children,
}: PropsWithChildren<{ state: NavigationState }>): ReactElement {
  const styles = useStyles();
  const wide = useWide();
  const ChatList = screens.Chats?.component;
  const params = state.routes[state.index]?.params as
    { chatId?: string } | undefined;
  return (
    <ChatBeside value={(wide && params?.chatId) || null}>
      <View style={styles.panes}>
        {wide && ChatList && (
          <View style={styles.list}>
            {screenLayout({ children: <ChatList /> })}
          </View>
        )}
        <View style={styles.main}>{children}</View>
        <WhileSignedIn />
      </View>
    </ChatBeside>
  );
}

export function MemberNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      layout={({ state, navigation, children }) => (
        // What stands outside the screens steers this stack, whichever tab is in front.
        <NavigationContext value={navigation as never}>
          <Panes state={state}>{children}</Panes>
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

const useStyles = makeStyles(colors => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  list: { width: 380, borderRightWidth: 1, borderColor: colors.line },
  main: { flex: 1 },
}));
