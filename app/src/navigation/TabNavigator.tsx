import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewSignInStrip } from '../components/settings/NewSignInStrip';
import { TabBar } from '../components/shell/TabBar';
import { Empty } from '../components/ui/Empty';
import { useWide } from '../hooks/useWide';
import type { TabName, TabRoutes } from '../types/routes';
import { RestWhileCovered } from './RestWhileCovered';
import { screenLayout } from './screenLayout';
import { tabs } from './screens';

const Tabs = createBottomTabNavigator<TabRoutes>();

function ChooseChat(): ReactElement {
  const { t } = useTranslation();
  return <Empty icon={MessageCircle} title={t('common.chooseChat')} />;
}

export function TabNavigator(): ReactElement {
  const wide = useWide();
  return (
    <RestWhileCovered>
      <Tabs.Navigator
        tabBar={({ state, navigation }) => (
          <>
            <NewSignInStrip />
            {!wide && (
              <TabBar
                active={state.routeNames[state.index] as TabName}
                onChoose={navigation.navigate}
              />
            )}
          </>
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
    </RestWhileCovered>
  );
}
