import type { Resident } from '@kith/protocol';
import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import Phone from 'lucide-react-native/icons/phone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, succeeds } from '../../hooks/prompts';
import { useAppSelector } from '../../hooks/redux';
import { formatBytes, formatCalendarDate } from '../../i18n/format';
import { hostApi } from '../../redux/features/invitations/hostApi';
import { selectUserId } from '../../redux/features/session/sessionSelectors';
import { formatPhone } from '../../utils/formatPhone';
import { SharedLink } from '../invitations/SharedLink';
import { Avatar } from '../ui/Avatar';
import { LinkRow, Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { ResidentNumberSheet } from './ResidentNumberSheet';

interface Props {
  person: Resident;
  onClose(): void;
}

/** What a host knows of an account, and can do to it. */
export function ResidentSheet({ person, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, suspended, lastSeenOn } = person;
  const name = person.displayName ?? formatPhone(person.phone);
  const params = { userId: id };
  const isMe = useAppSelector(selectUserId) === id;
  const [renumbering, setRenumbering] = useState(false);
  const [makeLink, made] = hostApi.useCreateSignInLinkMutation();
  const [setSuspension, suspension] = hostApi.useSetSuspensionMutation();

  const sure = (what: 'link' | 'suspend'): Promise<boolean> =>
    confirm({
      title: t(`host.${what}.question`, { name }),
      text: t(`host.${what}.warning`),
      action: t(`host.${what}.action`),
      destructive: what === 'suspend',
    });
  const toggleSuspension = async () =>
    (suspended || (await sure('suspend'))) &&
    succeeds(setSuspension({ params, body: { suspended: !suspended } }));

  if (renumbering) {
    return (
      <ResidentNumberSheet
        person={person}
        name={name}
        onClose={() => setRenumbering(false)}
      />
    );
  }
  return (
    <Sheet
      title={name}
      emblem={<Avatar id={id} name={name} size={64} />}
      onClose={onClose}
    >
      <Section close>
        <Row title={t('auth.phone')} note={formatPhone(person.phone)} />
        <Row
          title={t('host.people.joined')}
          note={formatCalendarDate(person.joinedOn)}
        />
        <Row
          title={t('host.people.lastSeen')}
          note={
            lastSeenOn
              ? formatCalendarDate(lastSeenOn)
              : t('host.people.signedOut')
          }
        />
        <Row
          title={t('host.people.storage')}
          note={formatBytes(person.storedBytes)}
        />
      </Section>
      <Section close>
        {!suspended && (
          <LinkRow
            icon={KeyRound}
            tint="blue"
            title={t('host.link.action')}
            note={t('host.link.note')}
            busy={made.isLoading}
            onPress={async () =>
              (await sure('link')) && succeeds(makeLink({ params }))
            }
          />
        )}
        <LinkRow
          icon={Phone}
          tint="green"
          title={t('host.number.action')}
          onPress={() => setRenumbering(true)}
        />
      </Section>
      {!isMe && (
        <Section close>
          <LinkRow
            {...(suspended
              ? { icon: Undo2, tint: 'green', title: t('host.suspend.lift') }
              : {
                  icon: Ban,
                  destructive: true,
                  title: t('host.suspend.action'),
                })}
            busy={suspension.isLoading}
            onPress={toggleSuspension}
          />
        </Section>
      )}
      {made.data && (
        <Sheet title={t('host.link.title', { name })} onClose={made.reset}>
          <SharedLink
            link={{ kind: 'invitation', token: made.data.token }}
            explanation={t('host.link.explain', { name })}
            message={link => t('host.link.message', { link })}
          />
        </Sheet>
      )}
    </Sheet>
  );
}
