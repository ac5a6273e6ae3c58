import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Mails from 'lucide-react-native/icons/mails';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { succeeds } from '../../hooks/prompts';
import { hostApi } from '../../redux/features/invitations/hostApi';
import { InviteRow } from '../invitations/InviteRow';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Column } from '../ui/Column';
import { Loaded } from '../ui/Loaded';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Newcomers } from './Newcomers';
import { ServerHealth } from './ServerHealth';

export function HostOverview(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const query = hostApi.useGetHostStatusQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [setRegistration] = hostApi.useSetRegistrationMutation();
  return (
    <Loaded query={query}>
      {status => {
        const open = status.registration === 'open';
        const strangers = {
          icon: DoorOpen,
          tint: 'amber',
          title: t('host.registration.title'),
          note: t(`host.registration.${status.registration}`),
        } as const;
        return (
          <Column>
            <Newcomers />
            <Section>
              <InviteRow />
              <Row
                chevron
                icon={MessagesSquare}
                tint="pink"
                title={t('groups.newGroup')}
                onPress={() => navigate('CreateGroup')}
              />
            </Section>
            <Section>
              <Row
                chevron
                icon={Users}
                tint="blue"
                title={t('host.people.title')}
                onPress={() => navigate('Residents')}
              />
              <Row
                chevron
                icon={Mails}
                tint="violet"
                title={t('invitations.title')}
                onPress={() => navigate('Invitations')}
              />
              {status.registration === 'listed' ? (
                <Row {...strangers} />
              ) : (
                <ChoiceRow
                  {...strangers}
                  role="switch"
                  checked={open}
                  onPress={() =>
                    succeeds(setRegistration({ body: { open: !open } }))
                  }
                />
              )}
            </Section>
            <ServerHealth status={status} />
          </Column>
        );
      }}
    </Loaded>
  );
}
