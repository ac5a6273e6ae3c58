import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useContacts } from '../../hooks/circle/useContacts';
import { wishesApi } from '../../redux/features/wishes/wishesApi';
import { byPerson } from '../../utils/wishes/order';
import { Empty } from '../ui/Empty';
import { Loaded } from '../ui/Loaded';
import { WishList } from './WishList';

export function FriendsWishes(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = wishesApi.useListFriendsWishesQuery();
  const contacts = useContacts().currentData;
  const wishes = query.data?.wishes;
  const rows = useMemo(
    () => byPerson(wishes ?? [], contacts?.map(one => one.userId) ?? []),
    [wishes, contacts],
  );
  return (
    <Loaded query={query}>
      {() =>
        rows.length ? (
          <WishList rows={rows} />
        ) : (
          <Empty
            icon={Users}
            title={t('wishes.noFriends')}
            text={t('wishes.noFriendsText')}
            action={{
              title: t('wishes.openCircle'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Circle' }),
            }}
          />
        )
      }
    </Loaded>
  );
}
