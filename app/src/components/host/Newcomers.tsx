import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewcomers } from '../../hooks/invitations/useNewcomers';
import { formatListTime } from '../../i18n/format';
import { hostApi } from '../../redux/features/invitations/hostApi';
import { formatPhone } from '../../utils/formatPhone';
import { CandidateRow } from '../invitations/CandidateRow';
import { Section } from '../ui/Section';

export function Newcomers(): ReactElement | null {
  const { t } = useTranslation();
  const newcomers = useNewcomers();
  const [approve] = hostApi.useApproveNewcomerMutation();
  const [decline] = hostApi.useDeclineNewcomerMutation();
  if (newcomers.length === 0) return null;
  return (
    <Section title={t('host.waiting.title')} note={t('host.waiting.note')}>
      {newcomers.map(
        ({ id, name, phone, askedAt, inviterName, groupTitle }) => (
          <CandidateRow
            key={id}
            id={id}
            name={name}
            facts={[
              `${formatPhone(phone)} · ${formatListTime(askedAt)}`,
              inviterName && t('host.waiting.byInviter', { name: inviterName }),
              groupTitle && t('host.waiting.byGroup', { title: groupTitle }),
            ]}
            approve={() => approve({ params: { id } })}
            decline={() => decline({ params: { id } })}
          />
        ),
      )}
    </Section>
  );
}
