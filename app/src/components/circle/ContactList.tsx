import type { ContactGroup } from '@kith/protocol';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useArchiving } from '../../hooks/circle/useArchiving';
import { useAppSelector } from '../../hooks/redux';
import {
  type NamedContact,
  selectContactsById,
} from '../../redux/features/circle/circleSelectors';
import { formatPhone } from '../../utils/formatPhone';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { List } from '../ui/List';
import { Row } from '../ui/Row';
import { ContactMenu } from './ContactMenu';
import { SwipeAction } from './SwipeAction';

interface Props {
  contacts: NamedContact[];
  groups: ContactGroup[];
  header?: ReactElement | null;
  empty: ReactElement;
}

export function ContactList({
  contacts,
  groups,
  header,
  empty,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toggleArchived = useArchiving();
  const [menuId, setMenuId] = useState<string | null>(null);
  const menuFor = useAppSelector(selectContactsById).get(menuId ?? '');

  function noteOf({ blocked, groupIds, phone }: NamedContact) {
    if (blocked) return t('circle.blocked');
    const own = groups.filter(group => groupIds.includes(group.id));
    return own.map(group => group.name).join(', ') || formatPhone(phone);
  }

  function renderItem({ item }: { item: NamedContact }) {
    const { name, userId, archived } = item;
    const button = archived ? (
      <Button
        kind="quiet"
        small
        title={t('circle.unarchive')}
        label={t('circle.unarchiveName', { name })}
        onPress={() => toggleArchived(item)}
      />
    ) : (
      <IconButton
        icon={Ellipsis}
        color="quiet"
        label={t('circle.options', { name })}
        onPress={() => setMenuId(userId)}
      />
    );
    return (
      <SwipeAction
        title={t(archived ? 'circle.unarchive' : 'circle.archive')}
        icon={archived ? ArchiveRestore : Archive}
        onSwiped={() => toggleArchived(item)}
      >
        {unlessSwiping => (
          <Row
            testID="contact"
            title={name}
            note={noteOf(item)}
            leading={
              <Avatar id={userId} name={name} url={item.avatarUrl} size={54} />
            }
            actions={button}
            onPress={unlessSwiping(() =>
              navigation.navigate('Person', { userId }),
            )}
            onLongPress={unlessSwiping(() => setMenuId(userId))}
          />
        )}
      </SwipeAction>
    );
  }

  return (
    <>
      {contacts.length === 0 ? (
        empty
      ) : (
        <List
          data={contacts}
          renderItem={renderItem}
          keyExtractor={contact => contact.userId}
          ListHeaderComponent={header}
        />
      )}
      {menuFor && (
        <ContactMenu
          contact={menuFor}
          groups={groups}
          onClose={() => setMenuId(null)}
        />
      )}
    </>
  );
}
