import type { Invitation } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../i18n/format';
import { formatPhone } from '../../utils/formatPhone';
import { Sheet } from '../ui/Sheet';
import { SharedLink } from './SharedLink';

interface Props {
  invitation: Invitation;
  onClose(): void;
}

export function InvitationSheet({ invitation, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { token, phone, expiresAt } = invitation;
  const name = invitation.name ?? (phone && formatPhone(phone));
  return (
    <Sheet
      title={name ? t('invitations.for', { name }) : t('invitations.forAnyone')}
      onClose={onClose}
    >
      <SharedLink
        link={{ kind: 'invitation', token }}
        explanation={t('invitations.explain', { date: formatDate(expiresAt) })}
        message={link => t('invitations.message', { link })}
      />
    </Sheet>
  );
}
