import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationRow } from '../../components/invitations/InvitationRow';
import { InvitationSheet } from '../../components/invitations/InvitationSheet';
import { InviteRow } from '../../components/invitations/InviteRow';
import { Column } from '../../components/ui/Column';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useIsHost } from '../../hooks/invitations/useIsHost';
import { hostApi } from '../../redux/features/invitations/hostApi';
import { invitationsApi } from '../../redux/features/invitations/invitationsApi';

const FRESH = { refetchOnMountOrArgChange: true };

export function InvitationsScreen(): ReactElement {
  const { t } = useTranslation();
  const own = invitationsApi.useListInvitationsQuery(undefined, FRESH);
  const skip = !useIsHost();
  const others =
    hostApi.useListOpenInvitationsQuery(undefined, { ...FRESH, skip })
      .currentData?.invitations ?? [];
  const [shownId, setShownId] = useState<string>();
  const shown = own.data?.invitations.find(
    ({ id, state }) => id === shownId && state === 'open',
  );
  return (
    <Screen canvas title={t('invitations.title')}>
      <Loaded query={own}>
        {({ invitations }) => (
          <Column>
            <Section note={t('invitations.about')}>
              <InviteRow />
            </Section>
            {invitations.length > 0 && (
              <Section title={t('invitations.yours')}>
                {invitations.map(one => (
                  <InvitationRow
                    key={one.id}
                    invitation={one}
                    onShow={() => setShownId(one.id)}
                  />
                ))}
              </Section>
            )}
            {others.length > 0 && (
              <Section title={t('host.othersInvitations')}>
                {others.map(one => (
                  <InvitationRow key={one.id} invitation={one} />
                ))}
              </Section>
            )}
          </Column>
        )}
      </Loaded>
      {shown && (
        <InvitationSheet
          invitation={shown}
          onClose={() => setShownId(undefined)}
        />
      )}
    </Screen>
  );
}
