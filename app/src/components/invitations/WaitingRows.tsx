import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewcomers } from '../../hooks/invitations/useNewcomers';
import { useNews } from '../../hooks/invitations/useNews';
import { DiscRow } from '../chats/DiscRow';

/** Above the chats: who waits for this host, and the groups that the user waits for. */
export function WaitingRows(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const count = useNewcomers().length;
  const { applications } = useNews();
  return (
    <>
      {count > 0 && (
        <DiscRow
          chevron
          icon={DoorOpen}
          size={54}
          title={t('host.waiting.title')}
          note={t('host.waiting.count', { count })}
          onPress={() => navigate('Host')}
        />
      )}
      {applications.map(({ title, code }) => (
        <DiscRow
          key={code}
          icon={Hourglass}
          size={54}
          title={title}
          note={t('invitations.applying')}
          onPress={() => navigate('InviteLanding', { code })}
        />
      ))}
    </>
  );
}
