import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscRow } from '../../components/chats/DiscRow';
import { AddNumberSheet } from '../../components/circle/AddNumberSheet';
import { ContactPicker } from '../../components/circle/ContactPicker';
import { PasteLinkSheet } from '../../components/groups/PasteLinkSheet';
import { InviteSheet } from '../../components/invitations/InviteSheet';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useOpenDirectChat } from '../../hooks/chats/useGoToChat';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';

export function StartChatScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDirectChat = useOpenDirectChat();
  const canInvite = useServerHasLevel(2);
  const [sheet, setSheet] = useState<'number' | 'link' | 'invite' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <Screen title={t('chats.newChat')}>
      <ContactPicker
        onChange={([userId]) => userId && openDirectChat(userId)}
        header={
          <>
            <DiscRow
              icon={Users}
              title={t('groups.newGroup')}
              onPress={() => navigation.navigate('CreateGroup')}
            />
            <DiscRow
              icon={UserPlus}
              title={t('circle.addNumber')}
              onPress={() => setSheet('number')}
            />
            {canInvite && (
              <DiscRow
                icon={MailPlus}
                title={t('invitations.invite')}
                onPress={() => setSheet('invite')}
              />
            )}
            <DiscRow
              icon={Link}
              title={t('groups.join.byLink')}
              onPress={() => setSheet('link')}
            />
            <SectionTitle>{t('common.tabs.Circle')}</SectionTitle>
          </>
        }
      />
      {sheet === 'number' && (
        <AddNumberSheet onClose={close} onAdded={openDirectChat} />
      )}
      {sheet === 'invite' && <InviteSheet onClose={close} />}
      {sheet === 'link' && <PasteLinkSheet onClose={close} />}
    </Screen>
  );
}
