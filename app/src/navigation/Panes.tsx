import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { TabBar } from '../components/shell/TabBar';
import { makeStyles } from '../context/ThemeContext';
import { ChatBeside } from '../hooks/useChatBeside';
import { useWide } from '../hooks/useWide';
import { ChatsScreen } from '../screens/chats/ChatsScreen';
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
  const [tabs] = state.routes;
  const { chatId = null } = (state.routes[state.index]?.params ?? {}) as {
    chatId?: string;
  };
  const tab = ((!chatId && tabs && getFocusedRouteNameFromRoute(tabs)) ||
    'Chats') as TabName;
  const choose = (screen: TabName): void =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen }));
  return (
    <ChatBeside value={wide ? chatId : null}>
      <View style={styles.panes}>
        {wide && <TabBar rail active={tab} onChoose={choose} />}
        {wide && tab === 'Chats' && (
          <View style={styles.list}>
            {screenLayout({ children: <ChatsScreen /> })}
          </View>
        )}
        <View style={styles.rest}>
          <View style={[styles.main, wide && tab !== 'Chats' && styles.alone]}>
            {children}
          </View>
        </View>
      </View>
    </ChatBeside>
  );
}

const useStyles = makeStyles(colors => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.canvas },
  list: { width: 360, borderRightWidth: 1, borderColor: colors.line },
  rest: { flex: 1, alignItems: 'center' },
  main: { flex: 1, width: '100%', backgroundColor: colors.page },
  alone: {
    maxWidth: 760,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.line,
  },
}));
