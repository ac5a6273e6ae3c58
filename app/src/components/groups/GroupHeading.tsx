import { type Chat, LIMITS } from '@kith/protocol';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { succeeds } from '../../hooks/prompts';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { space } from '../../theme';
import { ChatAvatar } from '../chats/ChatAvatar';
import { PhotoField } from '../media/PhotoField';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { GroupRename } from './GroupRename';

/** Photo, name and size. An admin changes the first two in place. */
export function GroupHeading({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const [renaming, setRenaming] = useState(false);
  const [update] = groupsApi.useUpdateGroupMutation();
  const admin = chat.role === 'admin';
  const name = (
    <Text variant="name" center style={styles.name}>
      {chat.title}
    </Text>
  );
  const editableName = renaming ? (
    <GroupRename chat={chat} onDone={() => setRenaming(false)} />
  ) : (
    <Touch
      label={t('groups.actionFor', {
        action: t('groups.rename'),
        name: chat.title,
      })}
      onPress={() => setRenaming(true)}
      style={styles.editable}
    >
      {name}
      <Icon of={Pencil} size={16} color="pink" />
    </Touch>
  );
  return (
    <View style={styles.heading}>
      {admin ? (
        <PhotoField
          label={t('groups.photo')}
          shape="round"
          url={chat.photoUrl}
          owner={{ id: chat.id, name: chat.title }}
          onChange={photo =>
            succeeds(
              update({
                params: { id: chat.id },
                body: { photoId: photo?.id ?? null },
              }),
            )
          }
        />
      ) : (
        <ChatAvatar chat={chat} size={108} />
      )}
      {admin ? editableName : name}
      <Text variant="preview" color="quiet">
        {t('groups.size', {
          size: chat.memberCount,
          limit: LIMITS.groupMembers,
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    paddingHorizontal: space.xxl,
    paddingVertical: space.md,
  },
  editable: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
  },
  name: { flexShrink: 1, maxWidth: '100%', marginVertical: space.sm },
});
