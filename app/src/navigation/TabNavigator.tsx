import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NewsStrip } from '../components/invitations/NewsStrip';
import { NewSignInStrip } from '../components/settings/NewSignInStrip';
import { NewVersionStrip } from '../components/shell/NewVersionStrip';
import { TabBar } from '../components/shell/TabBar';
import { Empty } from '../components/ui/Empty';
import { Later } from '../components/ui/Later';
import { TabBarInset } from '../components/ui/tabBarInset';
import { useWide } from '../hooks/useWide';
import { space } from '../theme';
import type { TabName, TabRoutes } from '../types/routes';
import { RestWhileCovered } from './RestWhileCovered';
import { screenLayout } from './screenLayout';
import { tabs } from './screens';

const Tabs = createBottomTabNavigator<TabRoutes>();

/** Unless a notice stands on it. Known beforehand, it saves the lists a second layout. */
const BAR_HEIGHT = 62;

function ChooseChat(): ReactElement {
  const { t } = useTranslation();
  return <Empty icon={MessageCircle} title={t('common.chooseChat')} />;
}

export function TabNavigator(): ReactElement {
  const wide = useWide();
  const bottom = Math.max(useSafeAreaInsets().bottom, space.md);
  const [height, setHeight] = useState(wide ? 0 : BAR_HEIGHT);
  return (
    <RestWhileCovered>
      <TabBarInset value={height && height + bottom + space.sm}>
        <Tabs.Navigator
          tabBar={({ state, navigation }) => (
            <View
              onLayout={({ nativeEvent }) =>
                setHeight(nativeEvent.layout.height)
              }
              style={[styles.foot, { bottom }]}
            >
              <Later>
                <NewVersionStrip />
                <NewSignInStrip />
                <NewsStrip />
              </Later>
              {!wide && (
                <TabBar
                  active={state.routeNames[state.index] as TabName}
                  // Merged, a tab keeps its segment or filter.
                  onChoose={name =>
                    navigation.navigate(name, undefined, { merge: true })
                  }
                />
              )}
            </View>
          )}
          screenOptions={{ headerShown: false }}
          screenLayout={screenLayout}
        >
          {tabs.map(([name, { component }]) => (
            <Tabs.Screen
              key={name}
              name={name}
              component={wide && name === 'Chats' ? ChooseChat : component}
            />
          ))}
        </Tabs.Navigator>
      </TabBarInset>
    </RestWhileCovered>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    pointerEvents: 'box-none',
  },
});
