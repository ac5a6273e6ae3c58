import MailPlus from 'lucide-react-native/icons/mail-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../ui/Row';
import { InviteSheet } from './InviteSheet';

export function InviteRow({ chatId }: { chatId?: string }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        chevron
        icon={MailPlus}
        tint="green"
        title={t('invitations.invite')}
        note={t('invitations.inviteNote')}
        onPress={() => setOpen(true)}
      />
      {open && <InviteSheet chatId={chatId} onClose={() => setOpen(false)} />}
    </>
  );
}
