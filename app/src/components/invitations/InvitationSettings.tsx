import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsHost } from '../../hooks/invitations/useIsHost';
import { useNewcomers } from '../../hooks/invitations/useNewcomers';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

export function InvitationSettings(): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isHost = useIsHost();
  const count = useNewcomers().length;
  if (!useServerHasLevel(2)) return null;
  return (
    <Section>
      <Row
        chevron
        icon={MailPlus}
        tint="green"
        title={t('invitations.title')}
        onPress={() => navigate('Invitations')}
      />
      {isHost && (
        <Row
          chevron
          icon={House}
          tint="violet"
          title={t('host.title')}
          note={count > 0 ? t('host.waiting.count', { count }) : t('host.note')}
          trailing={<Badge count={count} />}
          onPress={() => navigate('Host')}
        />
      )}
    </Section>
  );
}
