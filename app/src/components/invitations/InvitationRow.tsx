import type { Invitation } from '@kith/protocol';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, succeeds } from '../../hooks/prompts';
import { formatDate } from '../../i18n/format';
import { invitationsApi } from '../../redux/features/invitations/invitationsApi';
import { formatPhone } from '../../utils/formatPhone';
import { Tag } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

interface Props {
  invitation: Omit<Invitation, 'token'> & { inviterName?: string | null };
  onShow?(): void;
}

export function InvitationRow({ invitation, onShow }: Props): ReactElement {
  const { t } = useTranslation();
  const [revoke] = invitationsApi.useRevokeInvitationMutation();
  const { id, state, inviterName, expiresAt } = invitation;
  const phone = invitation.phone && formatPhone(invitation.phone);
  const name = invitation.name ?? phone ?? t('invitations.anyone');
  const open = state === 'open';
  const note = [
    invitation.name && phone,
    inviterName && t('host.madeBy', { name: inviterName }),
    open && t('invitations.until', { date: formatDate(expiresAt) }),
  ];

  async function revokeIfSure(): Promise<void> {
    const sure = await confirm({
      title: t('invitations.revokeTitle'),
      text: t('invitations.revokeText'),
      action: t('invitations.revoke'),
      destructive: true,
    });
    if (sure) await succeeds(revoke({ params: { id } }));
  }

  return (
    <Row
      title={name}
      note={note.filter(Boolean).join(' · ')}
      onPress={open ? onShow : undefined}
      trailing={
        !open && (
          <Tag
            title={t(`invitations.state.${state}`)}
            color={state === 'used' ? 'green' : 'quiet'}
          />
        )
      }
      actions={
        open && (
          <IconButton
            icon={X}
            color="quiet"
            label={t('invitations.revokeFor', { name })}
            onPress={revokeIfSure}
          />
        )
      }
    />
  );
}
