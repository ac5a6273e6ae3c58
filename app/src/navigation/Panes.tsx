import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabBar } from '../components/shell/TabBar';
import { makeStyles } from '../context/ThemeContext';
import { ChatBeside } from '../hooks/useChatBeside';
import { useWide } from '../hooks/useWide';
import { ChatsScreen } from '../screens/chats/ChatsScreen';
import { radius, space } from '../theme';
import type { TabName } from '../types/routes';
import { screenLayout } from './screenLayout';

/** On a wide window the tabs stand at the left, and the chat list beside what it opens. */
export function Panes({
  state,
  children,
}: PropsWithChildren<{ state: NavigationState }>): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const wide = useWide();
  const { top, left } = useSafeAreaInsets();
  const [tabs] = state.routes;
  const { chatId = null } = (state.routes[state.index]?.params ?? {}) as {
    chatId?: string;
  };
  const tab = ((!chatId && tabs && getFocusedRouteNameFromRoute(tabs)) ||
    'Chats') as TabName;
  const choose = (screen: TabName): void =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen, merge: true }));
  return (
    <ChatBeside value={wide ? chatId : null}>
      <View style={[styles.panes, wide && styles.apart]}>
        {wide && (
          <View style={{ paddingTop: top, paddingLeft: left }}>
            <TabBar rail active={tab} onChoose={choose} />
          </View>
        )}
        {wide && tab === 'Chats' && (
          <View style={[styles.pane, styles.list]}>
            {screenLayout({ children: <ChatsScreen /> })}
          </View>
        )}
        <View style={[styles.main, wide && styles.pane]}>{children}</View>
      </View>
    </ChatBeside>
  );
}

const useStyles = makeStyles(colors => ({
  panes: {
    flex: 1,
    flexDirection: 'row',
    backgroundColor: colors.canvas,
  },
  apart: { gap: space.md, padding: space.md },
  pane: { overflow: 'hidden', borderRadius: radius.card },
  list: { width: 360 },
  main: { flex: 1 },
}));
