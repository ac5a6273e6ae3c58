import type { Applicant, Chat } from '@kith/protocol';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, succeeds } from '../../hooks/prompts';
import { formatListTime } from '../../i18n/format';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { ChatAvatar } from '../chats/ChatAvatar';
import { CandidateRow } from '../invitations/CandidateRow';
import { SharedLink } from '../invitations/SharedLink';
import { QR_FACE_SIZE } from '../ui/QrCard';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

export function ApplicantRow({
  chatId,
  person,
}: {
  chatId: string;
  person: Applicant;
}): ReactElement {
  const { t } = useTranslation();
  const [approve] = groupsApi.useApproveApplicantMutation();
  const [decline] = groupsApi.useDeclineApplicantMutation();
  const { id, numberEnding: ending, askedAt } = person;
  const call = { params: { id: chatId, userId: id } };
  return (
    <CandidateRow
      id={id}
      name={person.displayName ?? t('common.someone')}
      facts={[
        askedAt &&
          t('invitations.applicant', { ending, when: formatListTime(askedAt) }),
      ]}
      approve={() => approve(call)}
      decline={() => decline(call)}
    />
  );
}

export function InviteLink({
  chat,
  code,
}: {
  chat: Chat;
  code: string;
}): ReactElement {
  const { t } = useTranslation();
  const { id, title } = chat;
  const [revokeInvite] = groupsApi.useRevokeInviteMutation();

  async function revoke(): Promise<void> {
    const sure = await confirm({
      title: t('groups.invite.revokeTitle'),
      text: t('groups.invite.revokeText'),
      action: t('groups.invite.revokeConfirm'),
      destructive: true,
    });
    if (sure) await succeeds(revokeInvite({ params: { id } }));
  }

  return (
    <>
      <SharedLink
        link={{ kind: 'group', token: code }}
        face={<ChatAvatar chat={chat} size={QR_FACE_SIZE} />}
        explanation={t('groups.invite.explain')}
        message={link => t('groups.invite.message', { title, link })}
      />
      <Section close>
        <Row
          icon={Link2Off}
          destructive
          title={t('groups.invite.revoke')}
          onPress={revoke}
        />
      </Section>
    </>
  );
}
