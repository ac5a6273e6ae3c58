import type { Applicant } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatListTime } from '../../i18n/format';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { CandidateRow } from '../invitations/CandidateRow';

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
