import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddPeople } from '../../components/circle/AddPeople';
import { BookAccessCard } from '../../components/circle/BookAccessCard';
import { CircleView } from '../../components/circle/CircleView';
import { Empty } from '../../components/ui/Empty';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useContacts } from '../../hooks/circle/useContacts';
import type { TabProps } from '../../types/routes';

export function CircleScreen({
  route,
  navigation: tab,
}: TabProps<'Circle'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useContacts();
  const [adding, setAdding] = useState(false);
  const add = { title: t('circle.addPeople'), onPress: () => setAdding(true) };
  return (
    <Screen
      tab
      title={t('common.tabs.Circle')}
      actions={
        <>
          <IconButton
            icon={Archive}
            disc="canvas"
            label={t('circle.archived')}
            onPress={() => navigation.navigate('Archived')}
          />
          <IconButton
            icon={UserPlus}
            disc="fill"
            color="onFill"
            label={add.title}
            onPress={add.onPress}
          />
        </>
      }
    >
      <Loaded query={query}>
        {contacts =>
          contacts.length > 0 ? (
            <CircleView
              contacts={contacts}
              groups={query.groups}
              groupId={route.params?.groupId}
              onGroup={groupId => tab.setParams({ groupId })}
            />
          ) : (
            <Empty
              icon={Users}
              title={t('circle.emptyTitle')}
              text={t('circle.emptyText')}
              action={add}
            >
              <BookAccessCard />
            </Empty>
          )
        }
      </Loaded>
      {adding && <AddPeople onClose={() => setAdding(false)} />}
    </Screen>
  );
}
